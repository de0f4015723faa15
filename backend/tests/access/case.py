"""The description of one route for the route walk.

Each module in `cases` exports `CASES`, a dict from operation id to an async function. The function
takes a `Scenario`, creates what the route needs for `scenario.patient`, and returns a `RouteCase`.
It may also export `PUBLIC_OPERATIONS`.
"""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any

from app.core.context import AppContext
from tests.support.clock import FakeClock
from tests.support.users import SignedInUser


class Scope(Enum):
    PATIENT = auto()
    """The request names a patient or one of their records. Outsiders get 403. It is audited."""
    ACTOR = auto()
    """It returns the actor's own data or patients. Outsiders never see them. It is audited."""
    NO_PATIENT_DATA = auto()
    """It needs a session but shows no patient's data."""


@dataclass(frozen=True)
class Scenario:
    context: AppContext
    clock: FakeClock
    patient: SignedInUser
    doctor: SignedInUser
    coordinator: SignedInUser


@dataclass(frozen=True)
class RouteCase:
    actor: SignedInUser
    """A user for whom the request succeeds."""
    path: dict[str, Any] = field(default_factory=dict)
    """Path parameters besides patientId."""
    request: dict[str, Any] = field(default_factory=dict)
    """Keyword arguments for httpx, such as json, params, data or files."""
    scope: Scope = Scope.PATIENT


def define_case(role, scope=Scope.PATIENT, **request):
    """Return the case function of a route that needs no rows besides the scenario's users."""

    async def create_case(scenario):
        return RouteCase(getattr(scenario, role), request=request, scope=scope)

    return create_case
