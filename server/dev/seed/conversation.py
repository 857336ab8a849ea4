from datetime import datetime, time, timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.records import TIME_ZONE
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.conversations.messages import CallLog, MessageContent, UserContent, append_message
from kinlog.conversations.reads import record_read
from kinlog.conversations.service import build_member, create_conversation
from kinlog.conversations.uploads import store_upload
from kinlog.models.accounts import User, Workspace
from kinlog.models.calls import CallEndReason, CallMode
from kinlog.models.conversations import Conversation
from kinlog.runtime import Runtime

READ_DELAY = timedelta(minutes=1)
UNREAD_MESSAGE_COUNT = 2
SWIM_SCHEDULE = "Swim lessons, spring term\n\nOlivia: Tuesdays, 4:00 PM\nNoah: Saturdays, 9:30 AM"


def upload_swim_schedule(runtime: Runtime, session: Session, conversation: Conversation, sender: User) -> UserContent:
    page = Image.new("RGB", (1240, 1754), "white")
    ImageDraw.Draw(page).multiline_text((120, 140), SWIM_SCHEDULE, fill="black", font_size=56, spacing=24)
    content = BytesIO()
    page.save(content, "PDF", resolution=150)
    content.seek(0)
    workspace_id = session.scalars(select(Workspace.id).filter_by(owner_id=sender.id)).one()
    uploader = AuthenticatedUser(sender.id, workspace_id, session_id=uuid4())
    file = store_upload(runtime, session, uploader, conversation.id, "Swim schedule.pdf", content)
    return UserContent(uuid4(), "", file)


def seed_conversation(runtime: Runtime, owner: User, coparent: User) -> None:
    today = runtime.clock.get_current_time().astimezone(TIME_ZONE).date()

    def get_local_time(day_offset: int, clock_time: str) -> datetime:
        return datetime.combine(today + timedelta(days=day_offset), time.fromisoformat(clock_time), TIME_ZONE)

    missed_call = CallLog(uuid4(), CallMode.VOICE, CallEndReason.NOT_ANSWERED, get_local_time(-3, "17:15"))
    video_call = CallLog(uuid4(), CallMode.VIDEO, CallEndReason.COMPLETED, get_local_time(-2, "19:30"), 12 * 60)
    with runtime.session_factory.begin() as session:
        owner_member, coparent_member = (build_member(user, str(user.email)) for user in (owner, coparent))
        conversation = create_conversation(session, owner_member, coparent_member, get_local_time(-20, "08:00"))
        entries: list[tuple[int, str, User, str | MessageContent]] = [
            (-20, "08:12", owner, "Thanks for joining. Let's keep everything about the kids in here."),
            (-20, "12:40", coparent, "Fine by me."),
            (-12, "15:35", owner, "Noah has the dentist next week at 3:30. Can you take him, or shall I?"),
            (-12, "18:02", coparent, "I'll take him. Is it still Dr Okafor?"),
            (-12, "18:10", owner, "Yes, same place. His insurance card is in his backpack."),
            (-6, "07:55", owner, "Olivia's reading folder didn't come back with her. Could you drop it at school?"),
            (-6, "09:20", coparent, "Found it in the car. I'll leave it at the office at lunch."),
            (-3, "17:01", owner, "We're at the library entrance."),
            (-3, "17:16", owner, missed_call),
            (-3, "17:23", coparent, "Stuck at work. Be there in 15."),
            (-3, "17:25", owner, "OK. Olivia's inhaler is in the front pocket of her bag."),
            (-2, "19:42", owner, video_call),
            (-2, "19:48", coparent, upload_swim_schedule(runtime, session, conversation, coparent)),
            (-2, "19:50", owner, "Thanks, got it."),
            (-1, "20:05", coparent, "Noah left his raincoat here. I'll bring it next time."),
            (-1, "20:06", coparent, "Could we swap my next weekend? My mother is visiting the one after."),
        ]
        for index, (day_offset, clock_time, sender, entry) in enumerate(entries):
            sent_at = get_local_time(day_offset, clock_time)
            content = UserContent(uuid4(), entry) if isinstance(entry, str) else entry
            message = append_message(session, conversation, sender.id, content, sent_at)
            if index < len(entries) - UNREAD_MESSAGE_COUNT:
                reader_id = conversation.get_other_member_id(sender.id)
                record_read(session, conversation, reader_id, message.sequence_number, sent_at + READ_DELAY)
