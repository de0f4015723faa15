import asyncio

import pytest

from app.features.billing.models import InvoiceStatus
from tests.appointments.factories import create_appointment
from tests.billing.factories import create_invoice
from tests.cycles.factories import create_cycle
from tests.documents.factories import upload_document
from tests.hormones.factories import create_result
from tests.support.responses import get_error, get_json
from tests.updates.factories import list_feed, post_update, send_post


async def list_link_targets(staff_member, patient):
    response = await staff_member.client.get(f"/patients/{patient.id}/updates/link-targets")
    return get_json(response)["items"]


async def test_post_appears_unread_with_its_author_and_link(patient, doctor):
    link = {"type": "hormone_result", "id": (await create_result(patient, patient))["id"]}

    await post_update(doctor, patient, link=link)

    [update] = await list_feed(patient)
    assert (update["authorName"], update["link"], update["readAt"]) == (
        "Dr Helen Marsh",
        link,
        None,
    )


async def test_post_accepts_the_maximum_lengths(patient, coordinator):
    update = await post_update(coordinator, patient, title="अ" * 80, body="b" * 2000)

    assert (update["title"], update["body"]) == ("अ" * 80, "b" * 2000)


@pytest.mark.parametrize(
    ("field", "value"), [("title", "a" * 81), ("title", " "), ("body", "a" * 2001), ("body", "")]
)
async def test_post_names_the_invalid_field(patient, doctor, field, value):
    response = await send_post(doctor, patient, **{field: value})

    assert (response.status_code, response.json()["values"]) == (422, [field])


async def test_patient_cannot_post(patient):
    assert get_error(await send_post(patient, patient)) == (403, "no_access")


async def test_parallel_posts_with_one_client_id_create_one_entry(patient, doctor):
    updates = await asyncio.gather(*(post_update(doctor, patient, clientId="a") for _ in range(5)))

    assert {update["id"] for update in updates} == {(await list_feed(patient))[0]["id"]}


async def test_post_refuses_a_link_to_another_patients_record(patient, other_patient, doctor):
    link = {"type": "hormone_result", "id": (await create_result(doctor, other_patient))["id"]}

    assert get_error(await send_post(doctor, patient, link=link)) == (422, "invalid_link")


async def test_post_refuses_a_link_to_a_draft_invoice(context, patient, coordinator):
    invoice = await create_invoice(context, patient.id, status=InvoiceStatus.DRAFT)

    response = await send_post(
        coordinator, patient, link={"type": "invoice", "id": str(invoice.id)}
    )

    assert get_error(response) == (422, "invalid_link")


async def test_post_refuses_a_link_type_that_is_not_a_record(patient, doctor):
    response = await send_post(doctor, patient, link={"type": "update", "id": str(patient.id)})

    assert get_error(response) == (422, "invalid_link")


async def test_link_targets_name_each_record(context, patient, doctor):
    await create_result(doctor, patient)
    await upload_document(patient)
    await create_cycle(doctor, patient)
    await create_appointment(context, patient, doctor, hours_ahead=48)
    await create_invoice(context, patient.id, number="INV-1")

    targets = await list_link_targets(doctor, patient)

    assert [(target["type"], target["name"], target["datedAt"]) for target in targets] == [
        ("hormone_result", "AMH", "2027-01-08"),
        ("document", "Blood test", "2027-01-11T09:00:00Z"),
        ("cycle", "ICSI", "2027-01-04"),
        ("appointment", "video", "2027-01-13T09:00:00Z"),
        ("invoice", "INV-1", "2027-01-11T09:00:00Z"),
    ]


async def test_author_withdraws_a_post(patient, doctor):
    update = await post_update(doctor, patient)

    await doctor.client.delete(f"/updates/{update['id']}")

    assert await list_feed(patient) == []


async def test_other_team_member_cannot_withdraw_a_post(patient, doctor, coordinator):
    update = await post_update(doctor, patient)

    response = await coordinator.client.delete(f"/updates/{update['id']}")

    assert get_error(response) == (409, "not_author")


async def test_event_entry_cannot_be_withdrawn(patient, doctor):
    await create_result(doctor, patient)
    [update] = await list_feed(patient)

    assert get_error(await doctor.client.delete(f"/updates/{update['id']}")) == (409, "not_author")
