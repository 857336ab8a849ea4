from calendar import FRIDAY, MONDAY, SATURDAY, SUNDAY, THURSDAY, TUESDAY, WEDNESDAY
from dataclasses import dataclass, field

LIBRARY = "Oak Street library"
SCHOOL = "Lincoln Elementary"


@dataclass(frozen=True)
class SampleIncident:
    # 0 is the latest such weekday before today.
    weeks_ago: int
    weekday: int
    local_time: str
    category: str
    severity: int
    notes: str
    location: str | None = None
    people: tuple[str, ...] = ("Daniel Reyes",)
    children: tuple[str, ...] = ("Olivia", "Noah")
    documents: tuple[str, ...] = ()
    screenshot_messages: list[str] = field(default_factory=list)
    has_photo: bool = False
    added_notes: str | None = None


SAMPLE_INCIDENTS = [
    SampleIncident(
        15,
        FRIDAY,
        "17:25",
        "Late handover",
        2,
        "Due at 5:00. Daniel arrived at 5:25 and said that traffic was bad.",
        LIBRARY,
    ),
    SampleIncident(
        14,
        TUESDAY,
        "20:10",
        "Communication",
        1,
        "Asked twice about the dates for the school break. No reply after five days.",
        children=(),
    ),
    SampleIncident(
        12,
        SUNDAY,
        "18:15",
        "Health",
        3,
        "Olivia came home without her inhaler. I collected a spare from the pharmacy.",
        "Home",
        children=("Olivia",),
        screenshot_messages=["Is Olivia's inhaler at yours?", "Found it. I can drop it off on Wednesday."],
    ),
    SampleIncident(
        11,
        FRIDAY,
        "17:50",
        "Late handover",
        3,
        "Due at 5:00. We waited outside until 5:50. My sister was with us.",
        LIBRARY,
        people=("Daniel Reyes", "Elena Cruz"),
        has_photo=True,
    ),
    SampleIncident(
        9,
        WEDNESDAY,
        "15:45",
        "School",
        3,
        "Ms Patel called at 3:45 because nobody had collected Noah. I got there at 4:10.",
        SCHOOL,
        people=("Daniel Reyes", "Ms Patel"),
        children=("Noah",),
    ),
    SampleIncident(
        8,
        WEDNESDAY,
        "16:00",
        "Missed visit",
        3,
        "The midweek visit was cancelled 40 minutes before it was due.",
        documents=("Parenting order",),
        screenshot_messages=["Still on for 4 today?", "Can't make it, sorry. Next week."],
    ),
    SampleIncident(6, THURSDAY, "09:30", "Other", 1, "We agreed by phone to swap the next two weekends."),
    SampleIncident(
        5, FRIDAY, "17:30", "Late handover", 2, "Due at 5:00. Daniel messaged at 5:10 and arrived at 5:30.", LIBRARY
    ),
    SampleIncident(
        4,
        MONDAY,
        "08:15",
        "School",
        1,
        "The reading folder was left behind again.",
        SCHOOL,
        people=("Ms Patel",),
        children=("Noah",),
    ),
    SampleIncident(
        3,
        THURSDAY,
        "21:40",
        "Communication",
        2,
        "Six calls between 9:15 and 9:40, after the children were in bed.",
        children=(),
    ),
    SampleIncident(
        1,
        SATURDAY,
        "19:20",
        "Safety concern",
        5,
        "Noah came home with no booster seat in the car. I offered to lend mine.",
        "Home",
        children=("Noah",),
        screenshot_messages=["Noah needs his booster seat. You can borrow mine.", "It was a short drive."],
    ),
    SampleIncident(
        0,
        WEDNESDAY,
        "16:00",
        "Missed visit",
        4,
        "We waited at the library for two hours. No call or message.",
        LIBRARY,
        documents=("Parenting order",),
        has_photo=True,
    ),
    SampleIncident(
        0,
        FRIDAY,
        "17:40",
        "Late handover",
        3,
        "Due at 5:00. Daniel arrived at 5:40 and did not call ahead.",
        LIBRARY,
        screenshot_messages=["We're at the library entrance.", "Stuck at work. Be there in 15."],
        has_photo=True,
        added_notes="Olivia missed the start of her swimming lesson.",
    ),
]
