from datetime import datetime

from tests.messages.factories import get_message_page, get_thread, mark_read, send_message


async def resolve_thread(staff_member, patient, sent_at):
    url = f"/patients/{patient.id}/messages/resolve"
    assert (await staff_member.client.post(url, json={"sentAt": sent_at})).status_code == 204


async def test_read_receipt_names_reader_and_first_read_time(patient, doctor, clock):
    message = await send_message(patient, patient)
    clock.advance(minutes=1)
    first_read_at = clock.now
    await mark_read(doctor, patient, message["sentAt"])
    clock.advance(minutes=1)
    await mark_read(doctor, patient, message["sentAt"])

    [message] = (await get_message_page(patient, patient))["items"]

    assert datetime.fromisoformat(message["readBy"][str(doctor.id)]) == first_read_at


async def test_message_after_displayed_position_stays_unread(patient, doctor):
    displayed = await send_message(patient, patient)
    await send_message(patient, patient)

    await mark_read(doctor, patient, displayed["sentAt"])

    assert (await get_thread(doctor, patient))["unreadCount"] == 1


async def test_future_position_does_not_mark_later_messages(patient, doctor):
    await mark_read(doctor, patient, "2100-01-01T00:00:00Z")

    await send_message(patient, patient)

    assert (await get_thread(doctor, patient))["unreadCount"] == 1


async def test_unread_count_is_per_reader(patient, doctor, coordinator):
    message = await send_message(patient, patient)

    await mark_read(doctor, patient, message["sentAt"])

    assert (await get_thread(coordinator, patient))["unreadCount"] == 1


async def test_only_other_sides_messages_are_unread(patient, doctor, coordinator):
    for sender in (patient, doctor, coordinator):
        await send_message(sender, patient)

    counts = [(await get_thread(reader, patient))["unreadCount"] for reader in (patient, doctor)]

    assert counts == [2, 1]


async def test_reply_clears_needs_reply(patient, doctor, coordinator):
    await send_message(patient, patient)

    await send_message(coordinator, patient)

    assert not (await get_thread(doctor, patient))["needsReply"]


async def test_resolve_clears_needs_reply(patient, doctor):
    message = await send_message(patient, patient)

    await resolve_thread(doctor, patient, message["sentAt"])

    assert not (await get_thread(doctor, patient))["needsReply"]


async def test_resolve_keeps_needs_reply_for_newer_message(patient, doctor):
    displayed = await send_message(patient, patient)
    await send_message(patient, patient)

    await resolve_thread(doctor, patient, displayed["sentAt"])

    assert (await get_thread(doctor, patient))["needsReply"]
