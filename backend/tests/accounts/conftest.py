import re

import pytest

EMAIL = "name@example.com"


@pytest.fixture
def request_code(anonymous_client, smtp_server):
    """Return a function that requests a code and reads it from the mail."""

    async def request(email=EMAIL):
        response = await anonymous_client.post("/auth/code", json={"email": email})
        assert response.status_code == 204
        return re.search(r"\d{6}", smtp_server.mails[-1].text).group()

    return request


@pytest.fixture
def verify_code(anonymous_client):
    async def verify(code, email=EMAIL):
        body = {"email": email, "code": code, "deviceId": "phone"}
        return await anonymous_client.post("/auth/verify", json=body)

    return verify


@pytest.fixture
async def registration_token(request_code, verify_code):
    return (await verify_code(await request_code())).json()["token"]


@pytest.fixture
def register(anonymous_client, registration_token):
    async def send(**overrides):
        body = {
            "registrationToken": registration_token,
            "deviceId": "phone",
            "fullName": "Alex Morgan",
            "dateOfBirth": "1994-08-05",
            "country": "GB",
            "timeZone": "Europe/London",
            "acceptsTerms": True,
            "acceptsDisclaimer": True,
        }
        return await anonymous_client.post("/auth/register", json=body | overrides)

    return send
