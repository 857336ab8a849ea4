"""Family records and a few months of incidents, written through the same services as a device's."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.mutations import MutationJson, build_attachment_mutation, build_mutation
from dev.seed.sample_files import draw_building_photo, draw_chat_screenshot, draw_scanned_pdf
from dev.seed.sample_incidents import SAMPLE_INCIDENTS, SampleIncident
from kinlog.files.service import mark_uploaded
from kinlog.models.accounts import User, Workspace
from kinlog.models.attachments import Attachment
from kinlog.runtime import Runtime
from kinlog.sync.service import push_mutations
from kinlog.sync.snapshots import load_current_names
from kinlog.sync.versions import lock_workspace

TIME_ZONE = ZoneInfo("America/New_York")
ACCOUNT_AGE = timedelta(weeks=17)
ORDER_PARAGRAPHS = [
    "1. The children live with Maya Reyes, and spend alternate weekends with Daniel Reyes from Friday at 5:00 PM.",
    "2. Daniel Reyes has a visit each Wednesday from 4:00 PM to 7:00 PM.",
    "3. Handovers take place at the Oak Street library.",
    "4. A parent who cannot attend gives 24 hours' notice.",
]


@dataclass(frozen=True)
class SeedFile:
    mutation: MutationJson
    content: bytes


def build_seed_file(owner: MutationJson, content: bytes, **fields: object) -> SeedFile:
    return SeedFile(
        build_attachment_mutation(owner["entityId"], content, ownerType=owner["entityType"], **fields), content
    )


def lock_owner_workspace(session: Session, owner: User) -> Workspace:
    return lock_workspace(session, session.scalars(select(Workspace.id).filter_by(owner_id=owner.id)).one())


def push_seed_mutations(
    runtime: Runtime,
    owner: User,
    mutations: Sequence[MutationJson],
    edited_at: datetime,
    files: Sequence[SeedFile] = (),
) -> None:
    """Apply `mutations` and upload `files` as if a device had sent them at `edited_at`."""
    all_mutations = [*mutations, *(file.mutation for file in files)]
    with runtime.session_factory.begin() as session:
        workspace = lock_owner_workspace(session, owner)
        backdated_mutations = [mutation | {"editedAt": edited_at} for mutation in all_mutations]
        for result in push_mutations(session, workspace, backdated_mutations, edited_at):
            if result["errorCode"]:
                raise ValueError(f"seed mutation was rejected: result={result}")
        for file in files:
            attachment = session.get_one(Attachment, (workspace.id, UUID(file.mutation["entityId"])))
            with runtime.storage.reserve_temporary_path() as temporary_path:
                temporary_path.write_bytes(file.content)
                runtime.storage.commit_file(temporary_path, attachment.storage_key)
            mark_uploaded(workspace, attachment, edited_at)


def seed_family(runtime: Runtime, owner: User) -> None:
    current_time = runtime.clock.get_current_time()
    olivia = build_mutation(
        "child", name="Olivia", birthDate=f"{current_time.year - 9}-03-14", notes="Swims on Fridays."
    )
    noah = build_mutation("child", name="Noah", birthDate=f"{current_time.year - 6}-08-02")
    order = build_mutation("document", title="Parenting order")
    order_file = build_seed_file(
        order,
        draw_scanned_pdf("Parenting order (sample)", ORDER_PARAGRAPHS),
        kind="document",
        fileName="Parenting order.pdf",
        mime="application/pdf",
    )
    order["fields"]["attachmentId"] = order_file.mutation["entityId"]
    mutations = [
        olivia,
        noah,
        order,
        build_mutation(
            "contact", name="Daniel Reyes", relation="coparent", phone="(212) 555-0142", email="daniel@example.com"
        ),
        build_mutation("contact", name="Elena Cruz", relation="relative", phone="(212) 555-0177", notes="My sister."),
        build_mutation("contact", name="Ms Patel", relation="school", phone="(212) 555-0110", notes="Noah's teacher."),
        build_mutation("contact", name="Ruth Okafor", relation="lawyer", email="ruth.okafor@example.com"),
        build_mutation("key_info", label="Case number", value="FC-20417"),
        build_mutation(
            "key_info", label="Asthma", value="Blue inhaler, two puffs before sport.", childId=olivia["entityId"]
        ),
        build_mutation("key_info", label="Allergies", value="Peanuts", childId=noah["entityId"]),
    ]
    push_seed_mutations(runtime, owner, mutations, current_time - ACCOUNT_AGE, [order_file])


def get_occurred_at(sample: SampleIncident, current_time: datetime) -> datetime:
    yesterday = current_time.astimezone(TIME_ZONE).date() - timedelta(days=1)
    date = yesterday - timedelta(weeks=sample.weeks_ago, days=(yesterday.weekday() - sample.weekday) % 7)
    return datetime.combine(date, time.fromisoformat(sample.local_time), TIME_ZONE)


def seed_incident(runtime: Runtime, owner: User, sample: SampleIncident, ids_by_name: dict[str, UUID]) -> None:
    occurred_at = get_occurred_at(sample, runtime.clock.get_current_time())
    incident = build_mutation(
        "incident",
        occurredAt=occurred_at,
        timeZone=TIME_ZONE.key,
        severity=sample.severity,
        categoryId=ids_by_name[sample.category],
        contactIds=[ids_by_name[name] for name in sample.people],
        childIds=[ids_by_name[name] for name in sample.children],
        documentIds=[ids_by_name[title] for title in sample.documents],
        location=sample.location,
        notes=sample.notes,
    )
    files = []
    if sample.has_photo:
        files.append(
            build_seed_file(incident, draw_building_photo(str(sample.location)), fileName=f"IMG_{occurred_at:%m%d}.jpg")
        )
    if sample.screenshot_messages:
        screenshot = draw_chat_screenshot("Daniel", sample.screenshot_messages)
        files.append(
            build_seed_file(incident, screenshot, kind="screenshot", fileName="Screenshot.png", mime="image/png")
        )
    push_seed_mutations(runtime, owner, [incident], occurred_at + timedelta(hours=2, minutes=6), files)
    if sample.added_notes:
        edit = build_mutation("incident", incident["entityId"], notes=f"{sample.notes} {sample.added_notes}")
        push_seed_mutations(runtime, owner, [edit], occurred_at + timedelta(hours=3))


def seed_records(runtime: Runtime, owner: User) -> None:
    seed_family(runtime, owner)
    with runtime.session_factory() as session:
        names_by_id = load_current_names(session, lock_owner_workspace(session, owner).id)
    ids_by_name = {name: record_id for record_id, name in names_by_id.items()}
    for sample in SAMPLE_INCIDENTS:
        seed_incident(runtime, owner, sample, ids_by_name)
