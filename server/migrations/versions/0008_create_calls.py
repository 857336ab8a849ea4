"""Create calls"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "call",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("callee_id", sa.Uuid(), nullable=False),
        sa.Column("caller_session_id", sa.Uuid(), nullable=False),
        sa.Column("callee_session_id", sa.Uuid(), nullable=True),
        sa.Column("caller_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("callee_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mode", sa.Enum("voice", "video", name="callmode", native_enum=False, length=40), nullable=False),
        sa.Column(
            "state",
            sa.Enum("ringing", "active", "ended", "missed", "failed", name="callstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_rung", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "completed",
                "declined",
                "cancelled",
                "not_answered",
                "unreachable",
                "connection_failed",
                "connection_lost",
                name="callendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["callee_id"], ["user_account.id"], name=op.f("fk_call_callee_id")),
        sa.ForeignKeyConstraint(["caller_id"], ["user_account.id"], name=op.f("fk_call_caller_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_call_conversation_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call")),
    )
    op.create_index(op.f("ix_call_conversation_id"), "call", ["conversation_id"], unique=False)
    op.create_index(
        "uq_call_live_conversation_id",
        "call",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
