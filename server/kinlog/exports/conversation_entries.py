"""The part of an export that comes from conversations. It uses only the schemas that both members see."""

from collections.abc import Iterator
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinlog.adapters.storage import compute_file_digest
from kinlog.conversations.reads import build_read_at_column
from kinlog.conversations.schemas import ConversationResponse
from kinlog.exports.archive import ArchiveWriter, SourceFile
from kinlog.exports.records import FETCH_ROW_COUNT, ExportedMessage
from kinlog.jobs.progress import iterate_with_progress
from kinlog.jobs.service import JobContext
from kinlog.models.conversations import Conversation, ConversationFile, Message
from kinlog.reports.schemas import TranscriptRequest
from kinlog.reports.transcript import write_transcript


def add_messages(archive: ArchiveWriter, context: JobContext, conversation: Conversation, directory: str) -> None:
    file_paths = add_sent_files(archive, context, conversation, f"{directory}/files")
    archive.add_json_object(f"{directory}/conversation.json", ConversationResponse.model_validate(conversation))
    archive.add_json_array(f"{directory}/messages.json", iterate_messages(context.session, conversation, file_paths))


def add_sent_files(
    archive: ArchiveWriter, context: JobContext, conversation: Conversation, directory: str
) -> dict[UUID, str | None]:
    """Return archive paths by file ID. A file that a member uploaded and never sent stays private."""
    sent_file_ids = select(Message.attachment_id).filter_by(conversation_id=conversation.id)
    files = context.session.scalars(
        select(ConversationFile).where(ConversationFile.id.in_(sent_file_ids)).order_by(ConversationFile.uploaded_at)
    ).all()
    return {
        file.id: archive.add_file(SourceFile(directory, file.file_name, file.mime, file.sha256, file.storage_key))
        for file in iterate_with_progress(context, files)
    }


def iterate_messages(
    session: Session, conversation: Conversation, file_paths: dict[UUID, str | None]
) -> Iterator[ExportedMessage]:
    rows = session.execute(
        select(Message, build_read_at_column(conversation))
        .where(Message.conversation_id == conversation.id)
        .order_by(Message.sequence_number)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    for message, read_at in rows:
        exported_message = ExportedMessage.model_validate(message)
        exported_message.read_at = read_at
        if message.attachment_id is not None:
            exported_message.attachment_path = file_paths[message.attachment_id]
        yield exported_message


def add_transcript(
    archive: ArchiveWriter, context: JobContext, workspace_id: UUID, request: TranscriptRequest, directory: str
) -> None:
    with context.runtime.storage.reserve_temporary_path() as pdf_path:
        write_transcript(replace(context, output_path=pdf_path), workspace_id, request)
        archive.copy_file(f"{directory}/transcript.pdf", pdf_path, compute_file_digest(pdf_path))
