"""Decides how much of a location a report prints."""

import re

from kinlog.reports.schemas import ReportRequest
from kinlog.sync.records import IncidentContent

SIGN = "[-+\u2212]?"
# The lookarounds exclude a part of a longer number, such as the phone number 212.555.0100.
DECIMAL_DEGREES = rf"{SIGN}(?<!\d)(?<!\d\.)\d{{1,3}}(?:\.\d{{3,}}|,\d{{4,}})(?!\.?\d)(?: ?°)?(?: ?[NSEW]\b)?"
DEGREES_AND_MINUTES = r"\d{1,3}° ?[\d.]+['\u2019\u2032](?: ?[\d.]+[\"\u201d\u2033])?(?: ?[NSEW]\b)?"
# Punctuation, or the name of the longitude in prose or in a map link.
COORDINATE_SEPARATOR = r"[\s,;/_&+]{0,3}(?i:%2C|!4d|m?lon\w*|lng)?[\s:=]{0,3}"
COORDINATE = f"(?:{DECIMAL_DEGREES}|{DEGREES_AND_MINUTES})"
COORDINATE_PAIR_PATTERN = re.compile(COORDINATE + COORDINATE_SEPARATOR + COORDINATE)
# In the location field, also what remains of a pair that the author partly edited.
COORDINATE_FRAGMENT_PATTERN = re.compile(rf"{SIGN}\d{{1,3}}\.\d{{3,}}(?:[\s,]*{SIGN}\d{{1,3}}\.\d+)?")
COORDINATES_PLACEHOLDER = "[coordinates not shown]"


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


def remove_coordinates(text: str) -> str:
    return COORDINATE_PAIR_PATTERN.sub(COORDINATES_PLACEHOLDER, text)
