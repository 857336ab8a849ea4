from kinlog.adapters.mail import OutgoingEmail
from kinlog.auth.codes import CodeScope
from kinlog.models.accounts import CodePurpose

CODE_INTRODUCTIONS = {
    CodePurpose.SIGN_IN: "Your sign-in code is",
    CodePurpose.CHANGE_EMAIL: "The code to confirm your new email address is",
    CodePurpose.DELETE_ACCOUNT: "The code to delete your Kinlog account is",
}


def build_code_email(scope: CodeScope, code: str) -> OutgoingEmail:
    return OutgoingEmail(
        recipient=scope.email,
        subject="Your Kinlog code",
        body=(
            f"{CODE_INTRODUCTIONS[scope.purpose]} {code}\n\n"
            "It works once and expires in 10 minutes. Don't share it with anyone.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


def build_address_in_use_email(email: str) -> OutgoingEmail:
    return OutgoingEmail(
        recipient=email,
        subject="Your Kinlog request",
        body=(
            "This address already has a Kinlog account, so another account can't move to it.\n\n"
            "Nothing has changed. If you didn't ask for this, you can ignore this email.\n"
        ),
    )
