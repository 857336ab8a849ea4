from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from kinlog.calls.wording import describe_call
from kinlog.models.conversations import Conversation, MessageType, SystemEvent
from kinlog.pdf.blocks import LabelledValue, MessageBlock, Sender, SystemEventBlock
from kinlog.reports.citations import CitationIndex
from kinlog.reports.formatting import DateFormatter
from kinlog.reports.message_queries import MessageEntry
from kinlog.reports.redaction import Redactor

SYSTEM_EVENT_DESCRIPTIONS = {
    SystemEvent.CLOSED: "closed the conversation",
    SystemEvent.REOPENED: "reopened the conversation",
    SystemEvent.CALLS_DISABLED: "turned calls off",
    SystemEvent.CALLS_ENABLED: "turned calls on",
}
MESSAGE_EXPLANATIONS = [
    "Messages cannot be edited or deleted. Their times come from Kinlog's server, not from either phone.",
    "“First read” is when the recipient's app first showed a message. A call is listed with its caller and end time.",
    "Names are self-chosen and Kinlog does not check them. The letter beside a name identifies the sender's account.",
]


@dataclass(frozen=True)
class MessageBlockBuilder:
    conversations: Sequence[Conversation]
    dates: DateFormatter
    redactor: Redactor
    citations: CitationIndex
    lists_attachments: bool = True

    def describe_participants(self) -> list[LabelledValue]:
        fields = []
        for conversation in self.conversations:
            for user_id, action in zip(conversation.member_ids, ["sent", "accepted"], strict=True):
                member = conversation.get_member(user_id)
                # The invite's address is the only one that both members are known to have seen.
                address = f" as {self.redactor.redact_label(member.email)}" if action == "accepted" else ""
                value = f"{self.redactor.redact_text(member.display_name)}, who {action} the invite{address}"
                fields.append(LabelledValue(f"Parent {self._get_letter(user_id)}", value))
        return list(dict.fromkeys(fields))

    def build_block(self, entry: MessageEntry, number: int) -> MessageBlock:
        message = entry.message
        attachment = message.attachment if self.lists_attachments else None
        return MessageBlock(
            number=number,
            sender=self._build_sender(entry),
            is_call=message.type is MessageType.CALL_LOG,
            sent_at=self.dates.format_timestamp(message.sent_at, with_weekday=True),
            body=(
                describe_call(message.call_mode, message.call_end_reason, message.call_duration_seconds)
                if message.call_mode and message.call_end_reason
                else self.redactor.redact_text(message.body.strip())
            ),
            files=[self.citations.cite_file(attachment, number)] if attachment else [],
            status=" · ".join(self._list_status_parts(entry, number)),
        )

    def build_event_block(self, entry: MessageEntry, event: SystemEvent) -> SystemEventBlock:
        description = SYSTEM_EVENT_DESCRIPTIONS[event]
        if len(self.conversations) > 1:
            description += f" with Parent {self._get_recipient_letter(entry)}"
        occurred_at = self.dates.format_timestamp(entry.message.sent_at, with_weekday=True)
        return SystemEventBlock(self._build_sender(entry), description, occurred_at)

    def _list_status_parts(self, entry: MessageEntry, number: int) -> list[str]:
        message = entry.message
        parts = [f"To Parent {self._get_recipient_letter(entry)}"] if len(self.conversations) > 1 else []
        if message.call_started_at:
            parts.append(f"Call placed {self.dates.format_timestamp(message.call_started_at)}")
        else:
            parts.append(
                f"First read {self.dates.format_timestamp(entry.read_at)}" if entry.read_at else "Not yet read"
            )
        if message.attachment and not self.lists_attachments:
            parts.append("Sent with a file")
        if entry.transcript_number != number:
            parts.append(f"Transcript entry {entry.transcript_number}")
        return parts

    def _build_sender(self, entry: MessageEntry) -> Sender:
        return Sender(self._get_letter(entry.message.sender_id), self.redactor.redact_text(entry.message.sender_name))

    def _get_recipient_letter(self, entry: MessageEntry) -> str:
        return self._get_letter(entry.conversation.get_other_member_id(entry.message.sender_id))

    def _get_letter(self, user_id: UUID) -> str:
        member_ids = [member_id for conversation in self.conversations for member_id in conversation.member_ids]
        return chr(ord("A") + list(dict.fromkeys(member_ids)).index(user_id))
