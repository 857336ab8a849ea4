from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinlog.auth.sessions import AuthenticatedUser
from kinlog.conversations.service import get_conversation, list_conversations
from kinlog.core.errors import ContentTooLargeError, ErrorCode, InvalidRequestError, NotFoundError
from kinlog.core.settings import Settings
from kinlog.jobs.service import get_job
from kinlog.models.conversations import Conversation, MessageType
from kinlog.models.reports import Report, ReportKind
from kinlog.reports.incident_queries import has_matching_incident
from kinlog.reports.message_queries import has_messages, list_requested_types
from kinlog.reports.periods import Period
from kinlog.reports.schemas import PdfRequest, ReportRequest, TranscriptRequest
from kinlog.reports.sources import load_schedule
from kinlog.sync.snapshots import load_current_names


def create_report(session: Session, user: AuthenticatedUser, request: ReportRequest, current_time: datetime) -> Report:
    if unknown_ids := {*request.category_ids, *request.child_ids} - set(load_current_names(session, user.workspace_id)):
        raise NotFoundError(f"filter id={min(unknown_ids)} not found")
    conversations = select_conversations(session, user.id, request)
    request = request.model_copy(update={"conversation_ids": [conversation.id for conversation in conversations]})
    if not has_matches(session, user.workspace_id, request, conversations, current_time):
        raise InvalidRequestError(ErrorCode.NO_MATCHING_RECORDS, "no record matches the filters")
    return add_report(session, user.workspace_id, ReportKind.REPORT, request, current_time)


def create_transcript(
    session: Session, user: AuthenticatedUser, request: TranscriptRequest, current_time: datetime
) -> Report:
    conversation = get_conversation(session, user.id, request.conversation_id)
    if not has_messages(session, conversation, Period.from_request(request), list(MessageType)):
        raise InvalidRequestError(ErrorCode.NO_MATCHING_RECORDS, "the period has no message")
    return add_report(session, user.workspace_id, ReportKind.TRANSCRIPT, request, current_time)


def select_conversations(session: Session, user_id: UUID, request: ReportRequest) -> Sequence[Conversation]:
    """`conversationIds` may be empty only when there is no choice, so that another case's thread is never included."""
    named_conversations = [
        get_conversation(session, user_id, conversation_id)
        for conversation_id in dict.fromkeys(request.conversation_ids)
    ]
    if not list_requested_types(request):
        return []
    if named_conversations:
        return named_conversations
    conversations = list_conversations(session, user_id)
    if len(conversations) > 1:
        detail = f"conversationIds is required with conversation_count={len(conversations)}"
        raise InvalidRequestError(ErrorCode.INVALID_REQUEST, detail)
    return conversations


def has_matches(
    session: Session,
    workspace_id: UUID,
    request: ReportRequest,
    conversations: Sequence[Conversation],
    current_time: datetime,
) -> bool:
    period, message_types = Period.from_request(request), list_requested_types(request)
    if any(has_messages(session, conversation, period, message_types) for conversation in conversations):
        return True
    schedule = load_schedule(session, workspace_id, request, current_time)
    if schedule and (schedule.events or schedule.overnights):
        return True
    return has_matching_incident(session, workspace_id, request)


def add_report(
    session: Session, workspace_id: UUID, kind: ReportKind, request: PdfRequest, current_time: datetime
) -> Report:
    last_date = request.to_date or current_time.astimezone(ZoneInfo(request.time_zone)).date()
    period = f"{request.from_date} to {last_date}" if request.from_date else f"to {last_date}"
    report = Report(
        workspace_id=workspace_id,
        kind=kind,
        request=request.model_dump(mode="json"),
        file_name=f"Kinlog {kind} {period}.pdf",
        created_at=current_time,
    )
    session.add(report)
    return report


def check_report_quota(session: Session, settings: Settings, workspace_id: UUID) -> None:
    """Reports have a quota of their own, so that a workspace full of evidence can still produce one."""
    used_bytes = session.scalar(select(func.sum(Report.size_bytes)).filter_by(workspace_id=workspace_id)) or 0
    if used_bytes > settings.storage_quota_bytes:
        detail = f"reports with used_bytes={used_bytes} exceed storage_quota_bytes={settings.storage_quota_bytes}"
        raise ContentTooLargeError(ErrorCode.STORAGE_QUOTA_EXCEEDED, detail)


def list_reports(session: Session, workspace_id: UUID) -> Sequence[Report]:
    return session.scalars(select(Report).filter_by(workspace_id=workspace_id).order_by(Report.created_at.desc())).all()


def delete_report(session: Session, workspace_id: UUID, report_id: UUID) -> Report:
    report = get_job(session, Report, workspace_id, report_id)
    session.delete(report)
    return report
