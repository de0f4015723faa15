"""The clock and time zones."""

import zoneinfo
from collections.abc import Callable
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator

# Read zones from the tzdata package only: some systems omit aliases such as Asia/Calcutta.
zoneinfo.reset_tzpath([])
TIME_ZONE_NAMES = frozenset(zoneinfo.available_timezones())

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(zoneinfo.ZoneInfo(time_zone)).date()


def format_date(value: date) -> str:
    """Return the date as the clinic writes it, such as "8 January 2027"."""
    return f"{value.day} {value:%B %Y}"


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Europe/London")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
