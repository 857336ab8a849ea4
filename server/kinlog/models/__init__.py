"""Importing this package registers every table on `Base.metadata`."""

from kinlog.models import (
    accounts,
    attachments,
    calendar,
    calls,
    conversations,
    exports,
    family,
    incidents,
    invites,
    rate_limits,
    reports,
    sync,
    voice,
)

__all__ = [
    "accounts",
    "attachments",
    "calendar",
    "calls",
    "conversations",
    "exports",
    "family",
    "incidents",
    "invites",
    "rate_limits",
    "reports",
    "sync",
    "voice",
]
