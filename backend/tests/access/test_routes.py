"""Walks every route in the OpenAPI file. A new route fails here until it has a case."""

from tests.access.case import Scope
from tests.access.routes import CASES, OPERATIONS, PUBLIC_OPERATIONS, ROUTES
from tests.support.database import list_audit_entries
from tests.support.responses import get_error


def test_operation_ids_are_unique():
    assert len(ROUTES) == len(OPERATIONS)


def test_every_route_is_public_or_has_a_case():
    assert ROUTES.keys() == PUBLIC_OPERATIONS | CASES.keys()


async def test_route_refuses_anonymous_caller(send_request, anonymous_client):
    assert get_error(await send_request(anonymous_client)) == (401, "unauthenticated")


async def test_route_hides_patient_from_outsiders(
    case, send_request, patient, other_patient, other_doctor, other_coordinator
):
    for outsider in (other_patient, other_doctor, other_coordinator):
        response = await send_request(outsider.client)

        if case.scope is Scope.PATIENT:
            assert get_error(response) == (403, "no_access")
        assert response.status_code < 500
        assert str(patient.id) not in response.text
        assert "Priya" not in response.text


async def test_route_audits_no_access_by_a_non_member_as_granted(
    send_request, context, patient, other_doctor
):
    await send_request(other_doctor.client)

    entries = await list_audit_entries(context, patient.id, actor_id=other_doctor.id)
    assert [entry for entry in entries if not entry.is_refused] == []


async def test_route_audits_patient_data(case, send_request, context, patient):
    entries_before = await list_audit_entries(context, patient.id, actor_id=case.actor.id)

    response = await send_request(case.actor.client)

    assert response.is_success, response.text
    entries_after = await list_audit_entries(context, patient.id, actor_id=case.actor.id)
    if case.scope is Scope.NO_PATIENT_DATA:
        assert str(patient.id) not in response.text
    else:
        assert len(entries_after) > len(entries_before)
