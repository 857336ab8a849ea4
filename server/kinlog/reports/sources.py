"""Everything that a report reads from the database."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.conversations.service import get_conversation
from kinlog.models.accounts import User, Workspace
from kinlog.models.conversations import Conversation, MessageType
from kinlog.reports.incident_queries import IncidentEntry, load_incident_entries, load_name_redactor
from kinlog.reports.initials import NameRedactor
from kinlog.reports.message_queries import MessageEntry, list_requested_types, load_message_entries
from kinlog.reports.periods import Period
from kinlog.reports.redaction import Redactor
from kinlog.reports.schemas import ReportRequest
from kinlog.schedule.service import ScheduleSummary, summarize_schedule
from kinlog.sync.snapshots import load_current_names


@dataclass(frozen=True)
class ReportSources:
    author_name: str
    names_by_id: dict[UUID, str]
    incidents: list[IncidentEntry]
    conversations: list[Conversation]
    messages: list[MessageEntry]
    schedule: ScheduleSummary | None
    redactor: Redactor


def load_sources(session: Session, workspace_id: UUID, request: ReportRequest, current_time: datetime) -> ReportSources:
    author = session.get_one(User, session.get_one(Workspace, workspace_id).owner_id)
    incidents = load_incident_entries(session, workspace_id, request)
    conversations = [
        get_conversation(session, author.id, conversation_id) for conversation_id in request.conversation_ids
    ]
    # System events always print, so that a parent who was blocked does not look silent.
    message_types = [*list_requested_types(request), MessageType.SYSTEM]
    parent_names = [member.display_name for conversation in conversations for member in conversation.members]
    name_redactor = (
        load_name_redactor(session, workspace_id, [author.display_name, *parent_names])
        if request.use_child_initials
        else NameRedactor()
    )
    return ReportSources(
        author_name=author.display_name,
        names_by_id=load_current_names(session, workspace_id),
        incidents=incidents,
        conversations=conversations,
        messages=[
            entry
            for conversation in conversations
            for entry in load_message_entries(session, conversation, Period.from_request(request))
            if entry.message.type in message_types
        ],
        schedule=load_schedule(session, workspace_id, request, current_time),
        redactor=Redactor(name_redactor, request.shows_coordinates),
    )


def load_schedule(
    session: Session, workspace_id: UUID, request: ReportRequest, current_time: datetime
) -> ScheduleSummary | None:
    if not request.include_schedule:
        return None
    period = Period.from_request(request)
    return summarize_schedule(
        session,
        workspace_id,
        from_date=period.first_date,
        # An open period must not count the nights that are planned for the future.
        to_date=request.to_date or current_time.astimezone(period.time_zone).date(),
        time_zone=request.time_zone,
        child_ids=request.child_ids,
        current_time=current_time,
    )
