from tests.support.responses import get_error, get_json
from tests.updates.factories import list_feed, post_update


def mark_read(user, patient, *updates):
    body = {"updateIds": [update["id"] for update in updates]}
    return user.client.post(f"/patients/{patient.id}/updates/read", json=body)


async def test_feed_lists_newest_first(patient, doctor, clock):
    await post_update(doctor, patient, title="First")
    clock.advance(minutes=1)
    await post_update(doctor, patient, title="Second")

    assert [update["title"] for update in await list_feed(patient)] == ["Second", "First"]


async def test_pages_hold_each_entry_once_when_timestamps_are_equal(patient, doctor):
    expected_ids = [(await post_update(doctor, patient))["id"] for _ in range(3)]
    url = f"/patients/{patient.id}/updates"

    first_page = get_json(await patient.client.get(url, params={"limit": 2}))
    last_page = get_json(await patient.client.get(url, params={"cursor": first_page["nextCursor"]}))

    actual_ids = [update["id"] for update in first_page["items"] + last_page["items"]]
    assert sorted(actual_ids) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


async def test_mark_read_changes_only_the_named_entries(patient, doctor):
    displayed = await post_update(doctor, patient, title="Displayed")
    await post_update(doctor, patient, title="Not displayed")

    await mark_read(patient, patient, displayed)

    is_read = {update["title"]: update["readAt"] is not None for update in await list_feed(patient)}
    assert is_read == {"Displayed": True, "Not displayed": False}


async def test_mark_read_keeps_the_first_timestamp(patient, doctor, clock):
    update = await post_update(doctor, patient)
    await mark_read(patient, patient, update)
    clock.advance(hours=1)

    await mark_read(patient, patient, update)

    assert (await list_feed(patient))[0]["readAt"] == "2027-01-11T09:00:00Z"


async def test_staff_cannot_mark_the_feed_read(patient, doctor):
    update = await post_update(doctor, patient)

    assert get_error(await mark_read(doctor, patient, update)) == (403, "no_access")


async def test_new_entry_emits_ids_only_to_the_patient(patient, doctor, connect_socket):
    socket = await connect_socket(patient)

    update = await post_update(doctor, patient)

    expected_payload = {"patientId": str(patient.id), "updateId": update["id"]}
    assert await socket.wait_for_event("update:new") == expected_payload


async def test_new_entry_emits_nothing_to_another_patient(
    patient, other_patient, doctor, connect_socket
):
    socket = await connect_socket(other_patient)

    await post_update(doctor, patient)

    assert await socket.drain_events() == []
