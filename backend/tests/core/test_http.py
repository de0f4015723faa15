import json

import pytest

from app.main import MAX_BODY_BYTES
from tests.messages.factories import post_message
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("path", ["/health", "/ready"])
async def test_probe_succeeds(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 204


@pytest.mark.parametrize("path", ["/me", "/unknown"])
async def test_response_forbids_caching(patient, path):
    assert (await patient.client.get(path)).headers["Cache-Control"] == "no-store"


async def test_unknown_route_uses_error_format(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "a" * MAX_BODY_BYTES})

    assert response.status_code == 413


async def test_validation_error_does_not_echo_input(patient):
    response = await post_message(patient, patient, "private " * 1000)

    assert get_error(response) == (422, "invalid_request")
    assert "private" not in response.text


async def test_lone_surrogate_is_refused(patient):
    response = await patient.client.post(
        f"/patients/{patient.id}/messages",
        content=rb'{"clientId": "a", "body": "\ud800"}',
        headers=JSON_HEADERS,
    )

    assert get_error(response) == (422, "invalid_request")


async def test_request_log_names_route_template_instead_of_path(patient, capsys):
    await post_message(patient, patient)

    entry = json.loads(capsys.readouterr().out.splitlines()[-1])
    assert (entry["route"], entry["status"]) == ("/patients/{patientId}/messages", 201)
