"""Fixtures for observing socket events."""

import asyncio

import pytest
import socketio

EVENT_TIMEOUT_SECONDS = 30


class RecordingSocket:
    """A real Socket.IO client that queues the events it receives."""

    def __init__(self):
        self.client = socketio.AsyncClient(
            reconnection=False, request_timeout=EVENT_TIMEOUT_SECONDS
        )
        self.events = []
        self._received = asyncio.Condition()
        self.client.on("*", self._record_event)

    async def _record_event(self, name, payload):
        async with self._received:
            self.events.append((name, payload))
            self._received.notify_all()

    async def connect(self, url, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def join_thread(self, patient_id):
        await self.client.call("thread:join", {"patientId": str(patient_id)})

    async def wait_for_event(self, name):
        """Return the payload of the first event called `name`."""
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS), self._received:
            await self._received.wait_for(lambda: name in dict(self.events))
        return next(payload for event_name, payload in self.events if event_name == name)

    async def drain_events(self):
        """Return every event that the server sent before now: an acknowledgement follows them."""
        await self.client.call("thread:leave", {})
        return self.events


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect(user):
        sockets.append(RecordingSocket())
        await sockets[-1].connect(server_url, user.token)
        return sockets[-1]

    yield connect
    for socket in sockets:
        await socket.client.disconnect()
