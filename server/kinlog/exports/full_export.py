"""The ZIP of all of a user's data. docs/export-format.md describes it."""

from uuid import UUID

from sqlalchemy import select

from kinlog.auth.schemas import UserResponse
from kinlog.exports import workspace_entries
from kinlog.exports.archive import ArchiveWriter, open_archive
from kinlog.exports.bundle import describe_report_file
from kinlog.exports.progress import iterate_with_progress
from kinlog.exports.schemas import ExportRequest
from kinlog.jobs.service import JobContext
from kinlog.models.accounts import User, Workspace
from kinlog.models.attachments import Attachment
from kinlog.models.jobs import JobState
from kinlog.models.reports import Report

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
    user = context.session.get_one(User, context.session.get_one(Workspace, workspace_id).owner_id)
    account = {
        "formatVersion": FORMAT_VERSION,
        "exportedAt": context.runtime.clock.get_current_time(),
        "user": UserResponse.model_validate(user),
    }
    with open_archive(context) as archive:
        archive.add_text("README.txt", [README_TEXT])
        archive.add_json_object("account.json", account)
        add_workspace(archive, context, workspace_id)
        add_reports(archive, context, workspace_id)


def add_workspace(archive: ArchiveWriter, context: JobContext, workspace_id: UUID) -> None:
    session = context.session
    workspace_entries.add_record_files(archive, session, workspace_id)
    attachments = list(workspace_entries.iterate_rows(session, Attachment, workspace_id))
    exported_attachments = [
        workspace_entries.add_attachment(archive, session, attachment)
        for attachment in iterate_with_progress(context, attachments, start=0.05, end=0.65)
    ]
    archive.add_json_array("records/attachments.json", exported_attachments)
    workspace_entries.add_incident_csv(archive, session, workspace_id, exported_attachments)


def add_reports(archive: ArchiveWriter, context: JobContext, workspace_id: UUID) -> None:
    reports = context.session.scalars(
        select(Report).filter_by(workspace_id=workspace_id, state=JobState.DONE).order_by(Report.created_at)
    ).all()
    for report in iterate_with_progress(context, reports, start=0.65, end=0.7):
        archive.add_file(describe_report_file(report, directory="reports"))
