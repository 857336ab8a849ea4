"""Decides how much of an incident's location a report prints."""

import re

from kinlog.reports.schemas import ReportRequest
from kinlog.sync.records import IncidentContent

COORDINATE = r"[-+\u2212]?\d{1,3}\.\d{3,}"
COORDINATE_PAIR_PATTERN = re.compile(rf"{COORDINATE}\s*,\s*{COORDINATE}")
# In the location field, also what remains of a pair that the author partly edited.
COORDINATE_FRAGMENT_PATTERN = re.compile(rf"{COORDINATE}(?:[\s,]*[-+\u2212]?\d{{1,3}}\.\d+)?")
COORDINATES_PLACEHOLDER = "[coordinates not shown]"


def format_location(incident: IncidentContent, request: ReportRequest) -> str:
    if not request.include_locations:
        return ""
    location = (incident.location or "").strip()
    if not request.include_coordinates:
        return COORDINATE_FRAGMENT_PATTERN.sub(COORDINATES_PLACEHOLDER, location)
    if incident.lat is None or incident.lng is None or COORDINATE_PAIR_PATTERN.search(location):
        return location
    coordinates = f"{incident.lat:.5f}, {incident.lng:.5f}"
    return f"{location} ({coordinates})" if location else coordinates


def redact_coordinates(notes: str, request: ReportRequest) -> str:
    if request.include_locations and request.include_coordinates:
        return notes
    return COORDINATE_PAIR_PATTERN.sub(COORDINATES_PLACEHOLDER, notes)
