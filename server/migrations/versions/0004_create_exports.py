"""Create exports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "export",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("request", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "processing", "done", "failed", name="jobstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalid_request",
                "not_found",
                "unauthenticated",
                "rate_limited",
                "request_too_large",
                "service_unavailable",
                "mail_unavailable",
                "code_invalid",
                "account_erased",
                "session_too_new",
                "invalid_fields",
                "unknown_reference",
                "occurred_at_in_future",
                "record_purged",
                "too_many_attachments",
                "file_too_large",
                "file_unreadable",
                "hash_mismatch",
                "storage_quota_exceeded",
                "storage_full",
                "invite_not_found",
                "invite_email_mismatch",
                "invite_expired",
                "invite_revoked",
                "invite_used",
                "invite_self",
                "conversation_exists",
                "conversation_limit",
                "conversation_closed",
                "closed_by_other_member",
                "invalid_frame",
                "no_matching_records",
                "report_too_large",
                "job_failed",
                "audio_unreadable",
                "audio_too_long",
                "no_speech",
                "calls_unavailable",
                "calls_disabled",
                "call_in_progress",
                "call_state_conflict",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("sha256", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_export_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export")),
    )
    op.create_index(op.f("ix_export_expires_at"), "export", ["expires_at"], unique=False)
    op.create_index(op.f("ix_export_state"), "export", ["state"], unique=False)
    op.create_index(op.f("ix_export_workspace_id"), "export", ["workspace_id"], unique=False)
