"""Create invites and conversations"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

CREATE_TRIGGERS = """
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = TG_OP || ' on ' || TG_TABLE_NAME || ' is not allowed';
END $$;

CREATE FUNCTION require_erased_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (
        SELECT FROM conversation
        JOIN user_account ON user_account.id IN (conversation.owner_id, conversation.coparent_id)
        WHERE conversation.id = OLD.conversation_id AND user_account.erased_at IS NULL
    ) THEN
        RAISE integrity_constraint_violation
        USING MESSAGE = 'DELETE on ' || TG_TABLE_NAME || ' is not allowed until both members are erased';
    END IF;
    RETURN OLD;
END $$;

CREATE TRIGGER reject_change BEFORE UPDATE OR TRUNCATE ON message EXECUTE FUNCTION reject_change();
CREATE TRIGGER reject_change BEFORE UPDATE OR TRUNCATE ON message_read EXECUTE FUNCTION reject_change();
CREATE TRIGGER reject_change BEFORE UPDATE ON conversation_file EXECUTE FUNCTION reject_change();
CREATE TRIGGER reject_change BEFORE UPDATE OF owner_id, coparent_id ON conversation EXECUTE FUNCTION reject_change();
CREATE TRIGGER reject_change BEFORE UPDATE OF user_id, email ON conversation_member EXECUTE FUNCTION reject_change();

CREATE TRIGGER require_erased_members BEFORE DELETE ON message
FOR EACH ROW EXECUTE FUNCTION require_erased_members();
CREATE TRIGGER require_erased_members BEFORE DELETE ON message_read
FOR EACH ROW EXECUTE FUNCTION require_erased_members();
"""


def upgrade() -> None:
    op.create_table(
        "conversation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("coparent_id", sa.Uuid(), nullable=False),
        sa.Column("closed_by_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_chain_hash", sa.Text(), nullable=True),
        sa.Column("last_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["coparent_id"], ["user_account.id"], name=op.f("fk_conversation_coparent_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["user_account.id"], name=op.f("fk_conversation_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation")),
    )
    op.create_index(op.f("ix_conversation_coparent_id"), "conversation", ["coparent_id"], unique=False)
    op.create_index(op.f("ix_conversation_owner_id"), "conversation", ["owner_id"], unique=False)
    op.create_table(
        "conversation_file",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_conversation_file_conversation_id")
        ),
        sa.ForeignKeyConstraint(["uploader_id"], ["user_account.id"], name=op.f("fk_conversation_file_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation_file")),
    )
    op.create_index(
        op.f("ix_conversation_file_conversation_id"), "conversation_file", ["conversation_id"], unique=False
    )
    op.create_index(op.f("ix_conversation_file_uploader_id"), "conversation_file", ["uploader_id"], unique=False)
    op.create_table(
        "conversation_member",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("initial_display_name", sa.Text(), nullable=False),
        sa.Column("calls_enabled", sa.Boolean(), nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("notified_sequence_number", sa.Integer(), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_conversation_member_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], name=op.f("fk_conversation_member_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_member")),
    )
    op.create_index(op.f("ix_conversation_member_user_id"), "conversation_member", ["user_id"], unique=False)
    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_email", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_invite_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite")),
        sa.UniqueConstraint("code", name=op.f("uq_invite_code")),
    )
    op.create_index(op.f("ix_invite_email"), "invite", ["email"], unique=False)
    op.create_index(op.f("ix_invite_workspace_id"), "invite", ["workspace_id"], unique=False)
    op.create_table(
        "message_read",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("reader_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversation.id"], name=op.f("fk_message_read_conversation_id")),
        sa.ForeignKeyConstraint(["reader_id"], ["user_account.id"], name=op.f("fk_message_read_reader_id")),
        sa.PrimaryKeyConstraint("conversation_id", "reader_id", "sequence_number", name=op.f("pk_message_read")),
    )
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("client_message_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("system_event", sa.String(40), nullable=True),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column("call_mode", sa.String(40), nullable=True),
        sa.Column("call_end_reason", sa.String(40), nullable=True),
        sa.Column("call_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("call_duration_seconds", sa.Integer(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chain_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["attachment_id"], ["conversation_file.id"], name=op.f("fk_message_attachment_id")),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversation.id"], name=op.f("fk_message_conversation_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["user_account.id"], name=op.f("fk_message_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint("conversation_id", "call_id", name=op.f("uq_message_conversation_id_call_id")),
        sa.UniqueConstraint(
            "conversation_id",
            "sender_id",
            "client_message_id",
            name=op.f("uq_message_conversation_id_sender_id_client_message_id"),
        ),
        sa.UniqueConstraint(
            "conversation_id", "sequence_number", name=op.f("uq_message_conversation_id_sequence_number")
        ),
    )
    op.create_index(op.f("ix_message_attachment_id"), "message", ["attachment_id"], unique=False)
    op.execute(CREATE_TRIGGERS)
