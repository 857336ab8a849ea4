"""The transcript holds only what both members of the conversation can see."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.conversations.service import get_conversation
from kinlog.jobs.service import JobContext
from kinlog.models.accounts import Workspace
from kinlog.models.conversations import Conversation
from kinlog.pdf.blocks import Block, FieldsBlock, LabelledValue, NotesBlock
from kinlog.pdf.renderer import create_work_directory
from kinlog.reports.citations import CitationIndex
from kinlog.reports.documents import (
    VERIFICATION_EXPLANATION,
    Document,
    build_contents_blocks,
    insert_month_headings,
    write_document,
)
from kinlog.reports.formatting import DateFormatter
from kinlog.reports.message_blocks import MESSAGE_EXPLANATIONS, MessageBlockBuilder
from kinlog.reports.message_queries import count_numbered_entries, load_message_entries
from kinlog.reports.periods import Period
from kinlog.reports.redaction import Redactor
from kinlog.reports.schemas import TranscriptRequest

EXPLANATIONS = [
    "Every message and call in this period is listed. An entry has the same number in either parent's transcript.",
    *MESSAGE_EXPLANATIONS,
    "The chain hash covers every entry up to the last one shown. Two transcripts that end on the same entry "
    "have the same chain hash only if their histories are identical.",
    VERIFICATION_EXPLANATION,
]


def write_transcript(context: JobContext, workspace_id: UUID, request: TranscriptRequest) -> dict[str, object]:
    user_id = context.session.get_one(Workspace, workspace_id).owner_id
    conversation = get_conversation(context.session, user_id, request.conversation_id)
    document = build_transcript(context.session, conversation, request)
    with create_work_directory(context.output_path.parent) as work_directory:
        return write_document(context, workspace_id, request, document, work_directory)


def build_transcript(session: Session, conversation: Conversation, request: TranscriptRequest) -> Document:
    dates = DateFormatter(request)
    redactor = Redactor()
    builder = MessageBlockBuilder([conversation], dates, redactor, CitationIndex(dates, redactor, converted_files={}))
    entries = load_message_entries(session, conversation, Period.from_request(request))
    numbers = []
    timed_blocks: list[tuple[datetime, Block]] = []
    for entry in entries:
        if entry.transcript_number:
            numbers.append(entry.transcript_number)
            timed_blocks.append((entry.message.sent_at, builder.build_block(entry, entry.transcript_number)))
        elif entry.message.system_event:
            timed_blocks.append((entry.message.sent_at, builder.build_event_block(entry, entry.message.system_event)))

    fields = [
        *builder.describe_participants(),
        LabelledValue("Includes", describe_extent(numbers, count_numbered_entries(session, conversation))),
        LabelledValue("Time zone", request.time_zone),
    ]
    if entries:
        fields.append(LabelledValue("Last chain hash", entries[-1].message.chain_hash, is_monospace=True))
    section_blocks = insert_month_headings(timed_blocks, dates, starts_page=False)
    blocks = [
        FieldsBlock(fields),
        NotesBlock("How to read this transcript", EXPLANATIONS),
        *build_contents_blocks(section_blocks),
        *section_blocks,
    ]
    return Document("Conversation transcript", blocks, len(numbers))


def describe_extent(numbers: Sequence[int], total_count: int) -> str:
    if not numbers:
        return "No messages or calls"
    return f"Messages and calls, entries {numbers[0]} to {numbers[-1]} of {total_count}"
