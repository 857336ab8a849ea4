"""Add time precision and cited documents to incidents and their revisions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "incident", sa.Column("occurred_at_precision", sa.String(40), server_default="minute", nullable=False)
    )
    op.add_column(
        "incident", sa.Column("document_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False)
    )
    op.execute(
        """
        UPDATE incident_revision
        SET snapshot = '{"occurredAtPrecision": "minute", "documentIds": [], "documentTitles": []}' || snapshot
        """
    )
