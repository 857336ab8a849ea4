"""The ZIP of all of a user's data. docs/export-format.md describes it."""

from uuid import UUID

from sqlalchemy import select

from kinlog.auth.schemas import UserResponse
from kinlog.conversations.service import list_conversations
from kinlog.exports import conversation_entries, workspace_entries
from kinlog.exports.archive import ArchiveWriter, open_archive
from kinlog.exports.bundle import describe_report_file
from kinlog.exports.schemas import ExportRequest
from kinlog.files.file_names import sanitize_file_name
from kinlog.jobs.progress import iterate_with_progress, scale_progress
from kinlog.jobs.service import JobContext
from kinlog.models.accounts import User, Workspace
from kinlog.models.attachments import Attachment
from kinlog.models.jobs import JobState
from kinlog.models.reports import Report
from kinlog.reports.schemas import TranscriptRequest

FORMAT_VERSION = 1
README_TEXT = """\
Your Kinlog data

This is everything that had reached Kinlog when you asked for the export. It has private
details, including locations and original photos that may show where they were taken.
To share records with someone else, make a report instead.

incidents.csv       Your incidents, for Excel or another spreadsheet
files               Your original files, unchanged
conversations       Each conversation's transcript, messages and files
reports             The reports and transcripts that you made earlier
records             Every record and earlier version, as JSON
account.json        Your profile and the time of this export
FILES_LEFT_OUT.txt  Only if a file could not be included: its name, hash and the reason
SHA256SUMS          To check that nothing has changed, run: sha256sum -c SHA256SUMS

Kinlog is not a law firm and gives no legal advice.
"""


def write_full_export(context: JobContext, workspace_id: UUID, request: ExportRequest) -> None:
    workspace = context.session.get_one(Workspace, workspace_id)
    user = context.session.get_one(User, workspace.owner_id)
    account = {
        "formatVersion": FORMAT_VERSION,
        "exportedAt": context.runtime.clock.get_current_time(),
        "user": UserResponse.model_validate(user),
    }
    with open_archive(context) as archive:
        archive.add_text("README.txt", [README_TEXT])
        archive.add_json_object("account.json", account)
        add_workspace(archive, scale_progress(context, 0.0, 0.65), workspace_id)
        add_reports(archive, scale_progress(context, 0.65, 0.7), workspace_id)
        add_conversations(archive, scale_progress(context, 0.7, 1.0), workspace, request)


def add_workspace(archive: ArchiveWriter, context: JobContext, workspace_id: UUID) -> None:
    session = context.session
    workspace_entries.add_record_files(archive, session, workspace_id)
    attachments = list(workspace_entries.iterate_rows(session, Attachment, workspace_id))
    exported_attachments = [
        workspace_entries.add_attachment(archive, session, attachment)
        for attachment in iterate_with_progress(context, attachments)
    ]
    archive.add_json_array("records/attachments.json", exported_attachments)
    workspace_entries.add_incident_csv(archive, session, workspace_id, exported_attachments)


def add_reports(archive: ArchiveWriter, context: JobContext, workspace_id: UUID) -> None:
    reports = context.session.scalars(
        select(Report).filter_by(workspace_id=workspace_id, state=JobState.DONE).order_by(Report.created_at)
    ).all()
    for report in iterate_with_progress(context, reports):
        archive.add_file(describe_report_file(report, directory="reports"))


def add_conversations(
    archive: ArchiveWriter, context: JobContext, workspace: Workspace, request: ExportRequest
) -> None:
    conversations = list_conversations(context.session, workspace.owner_id)
    for index, conversation in enumerate(conversations):
        step = scale_progress(context, index / len(conversations), (index + 1) / len(conversations))
        other_member = conversation.get_member(conversation.get_other_member_id(workspace.owner_id))
        directory = f"conversations/{index + 1} {sanitize_file_name(other_member.display_name)}"
        transcript_request = TranscriptRequest(conversation_id=conversation.id, **dict(request))
        conversation_entries.add_messages(archive, scale_progress(step, 0.0, 0.3), conversation, directory)
        conversation_entries.add_transcript(
            archive, scale_progress(step, 0.3, 1.0), workspace.id, transcript_request, directory
        )
