"""The hash chain. docs/messaging.md gives the formula, and stored hashes depend on it."""

import hashlib
import json
from datetime import UTC, datetime

from kinlog.models.conversations import Message


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")


def compute_chain_hash(previous_chain_hash: str | None, message: Message) -> str:
    attachment = message.attachment
    values = [
        previous_chain_hash,
        str(message.conversation_id),
        message.sequence_number,
        message.type,
        str(message.sender_id),
        message.sender_name,
        format_timestamp(message.sent_at),
        message.body,
        attachment.file_name if attachment else None,
        attachment.sha256 if attachment else None,
        message.system_event,
        message.call_mode,
        message.call_end_reason,
        format_timestamp(message.call_started_at) if message.call_started_at else None,
        message.call_duration_seconds,
    ]
    return hashlib.sha256(json.dumps(values, ensure_ascii=False, separators=(",", ":")).encode()).hexdigest()
