import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from kinlog.core.errors import ErrorCode, UnavailableError

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send_email(self, email: OutgoingEmail) -> None: ...


class SmtpMailer:
    """`smtps://` uses implicit TLS. `smtp://` uses STARTTLS, which is mandatory with credentials."""

    def __init__(self, smtp_url: str, sender: str) -> None:
        self._url = urlsplit(smtp_url)
        self._sender = sender

    def send_email(self, email: OutgoingEmail) -> None:
        try:
            asyncio.run(self._send_message(self._build_message(email)))
        except (aiosmtplib.SMTPException, OSError) as error:
            raise UnavailableError(
                ErrorCode.MAIL_UNAVAILABLE, f"SMTP delivery failed with {type(error).__name__}"
            ) from None

    def _build_message(self, email: OutgoingEmail) -> EmailMessage:
        _, sender_address = parseaddr(self._sender)
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(email.body)
        return message

    async def _send_message(self, message: EmailMessage) -> None:
        uses_implicit_tls = self._url.scheme == "smtps"
        await aiosmtplib.send(
            message,
            hostname=self._url.hostname,
            port=self._url.port,
            username=unquote(self._url.username) if self._url.username else None,
            password=unquote(self._url.password) if self._url.password else None,
            use_tls=uses_implicit_tls,
            start_tls=True if self._url.username and not uses_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
