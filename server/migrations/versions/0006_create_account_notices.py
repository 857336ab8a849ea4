"""Create account notices, and record a code's requester and a user's original email"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "account_notice",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("session_id", sa.Uuid(), sa.ForeignKey("user_session.id", ondelete="CASCADE"), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_account_notice_session_id", "account_notice", ["session_id"])
    op.add_column("user_account", sa.Column("original_email", sa.Text(), nullable=True))
    op.execute("DELETE FROM email_code")
    op.add_column("email_code", sa.Column("requester_id", sa.Uuid(), nullable=False))
    op.drop_constraint("pk_email_code", "email_code")
    op.create_primary_key("pk_email_code", "email_code", ["email", "purpose", "requester_id"])
