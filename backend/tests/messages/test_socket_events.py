from uuid import uuid4

import pytest

from app.features.accounts.sockets import MAX_ROOMS_PER_SOCKET
from tests.messages.factories import mark_read, send_message
from tests.support.database import update_profile


@pytest.fixture
def open_thread(connect_socket, patient):
    async def connect(user):
        socket = await connect_socket(user)
        await socket.join_thread(patient.id)
        return socket

    return connect


async def test_message_new_carries_no_content(open_thread, patient, doctor):
    socket = await open_thread(doctor)

    message = await send_message(patient, patient)

    payload = await socket.wait_for_event("message:new")
    assert payload.keys() == {"patientId", "messageId", "sentAt"}
    assert payload["messageId"] == message["id"]


async def test_member_outside_thread_room_gets_only_thread_update(connect_socket, patient, doctor):
    socket = await connect_socket(doctor)

    await send_message(patient, patient)

    assert await socket.drain_events() == [("thread:update", {"patientId": str(patient.id)})]


async def test_marking_read_emits_message_read(open_thread, patient, doctor):
    socket = await open_thread(patient)
    message = await send_message(patient, patient)

    await mark_read(doctor, patient, message["sentAt"])

    assert (await socket.wait_for_event("message:read"))["readerId"] == str(doctor.id)


async def test_joining_unassigned_thread_yields_no_event(open_thread, patient, other_doctor):
    socket = await open_thread(other_doctor)

    await send_message(patient, patient)

    assert await socket.drain_events() == []


async def test_revoked_session_gets_no_event(open_thread, patient, doctor):
    socket = await open_thread(doctor)
    await doctor.client.post("/auth/sign-out")

    await send_message(patient, patient)

    assert await socket.drain_events() == []


async def test_former_member_gets_no_event(open_thread, context, patient, doctor, other_doctor):
    socket = await open_thread(doctor)
    await update_profile(context, patient.id, assigned_doctor_id=other_doctor.id)

    await send_message(patient, patient)

    assert await socket.drain_events() == []


async def test_socket_joins_a_limited_number_of_rooms(connect_socket, context, patient):
    socket = await connect_socket(patient)

    for _ in range(MAX_ROOMS_PER_SOCKET + 1):
        await socket.join_thread(uuid4())

    assert len(context.socket_server.rooms(socket.client.get_sid())) == MAX_ROOMS_PER_SOCKET
