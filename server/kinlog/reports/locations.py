"""Decides how much of a location a report prints."""

import re

from kinlog.core.coordinates import COORDINATE_PAIR_PATTERN, COORDINATES_PLACEHOLDER, SIGN, remove_coordinates
from kinlog.reports.schemas import ReportRequest
from kinlog.sync.records import IncidentContent

# In the location field, also what remains of a pair that the author partly edited.
COORDINATE_FRAGMENT_PATTERN = re.compile(rf"{SIGN}\d{{1,3}}\.\d{{3,}}(?:[\s,]*{SIGN}\d{{1,3}}\.\d+)?")


def format_location(incident: IncidentContent, request: ReportRequest) -> str:
    if not request.include_locations:
        return ""
    location = (incident.location or "").strip()
    if not request.shows_coordinates:
        return COORDINATE_FRAGMENT_PATTERN.sub(COORDINATES_PLACEHOLDER, remove_coordinates(location))
    if incident.lat is None or incident.lng is None or COORDINATE_PAIR_PATTERN.search(location):
        return location
    coordinates = f"{incident.lat:.5f}, {incident.lng:.5f}"
    return f"{location} ({coordinates})" if location else coordinates
