import re
import secrets

from sqlalchemy.orm import Session

from kinlog.models.reports import PdfVerification

# Crockford's base 32, which omits the letters that a reader of a printout could confuse. 25 characters are 125 bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 5
GROUP_LENGTH = 5
GROUP_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{1,{GROUP_LENGTH}}}")
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")


def create_verification_code() -> str:
    return "-".join("".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT))


def find_verification(session: Session, typed_code: str) -> PdfVerification | None:
    """Accept `typed_code` in any letter case, with or without hyphens."""
    groups = GROUP_PATTERN.findall(typed_code.upper().translate(CONFUSABLE_LETTERS))
    return session.get(PdfVerification, "-".join(groups))
