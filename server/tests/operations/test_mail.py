import email
import email.policy

import pytest

from dev.processes import find_free_port
from kinlog.adapters.mail import OutgoingEmail, SmtpMailer
from kinlog.core.errors import ErrorCode, UnavailableError

SENDER = "Kinlog <codes@kinlog.example>"
OUTGOING_EMAIL = OutgoingEmail("name@example.com", "Your Kinlog code", "Zoë, your code is 12345678")


def test_email_reaches_the_smtp_server(smtp_server):
    SmtpMailer(f"smtp://127.0.0.1:{smtp_server.port}", SENDER).send_email(OUTGOING_EMAIL)

    [envelope] = smtp_server.handler.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert envelope.mail_from == "codes@kinlog.example"
    assert OutgoingEmail(envelope.rcpt_tos[0], message["Subject"], message.get_content().strip()) == OUTGOING_EMAIL


def test_credentials_are_not_sent_without_tls(smtp_server):
    mailer = SmtpMailer(f"smtp://user:password@127.0.0.1:{smtp_server.port}", SENDER)

    # A rejected login would raise SMTPAuthenticationError.
    with pytest.raises(UnavailableError, match=r"failed with SMTPException$"):
        mailer.send_email(OUTGOING_EMAIL)


def test_rejection_is_reported_without_the_recipient(smtp_server):
    smtp_server.handler.reply = "550 name@example.com has no mailbox"

    with pytest.raises(UnavailableError, match=r"^SMTP delivery failed with SMTPDataError$"):
        SmtpMailer(f"smtp://127.0.0.1:{smtp_server.port}", SENDER).send_email(OUTGOING_EMAIL)


def test_unreachable_server_is_reported_as_mail_unavailable():
    with pytest.raises(UnavailableError) as error_info:
        SmtpMailer(f"smtp://127.0.0.1:{find_free_port()}", SENDER).send_email(OUTGOING_EMAIL)

    assert error_info.value.code == ErrorCode.MAIL_UNAVAILABLE
