from kinlog.adapters.mail import OutgoingEmail


class RecordingMailer:
    def __init__(self) -> None:
        self._emails: list[OutgoingEmail] = []

    def send_email(self, email: OutgoingEmail) -> None:
        self._emails.append(email)

    def list_emails(self, recipient: str) -> list[OutgoingEmail]:
        return [email for email in self._emails if email.recipient == recipient]


class PrintingMailer(RecordingMailer):
    def send_email(self, email: OutgoingEmail) -> None:
        super().send_email(email)
        print(f"\nEmail to {email.recipient}: {email.subject}\n{email.body}", flush=True)
