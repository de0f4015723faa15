import pytest

from tests.support.responses import get_json


async def submit_form(client, email="name@example.com", message="I cannot sign in"):
    return await client.post("/help", data={"email": email, "message": message})


async def test_clinic_details_are_public(anonymous_client):
    assert get_json(await anonymous_client.get("/clinic"))["timeZone"] == "Europe/London"


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/help", "Common questions"),
        ("/terms", "<h2>Who can use Anara</h2>"),
        ("/privacy", "<h2>Your choices</h2>"),
    ],
)
async def test_page_is_public(anonymous_client, path, expected_text):
    assert expected_text in (await anonymous_client.get(path)).text


async def test_form_mails_clinic(anonymous_client, smtp_server):
    await submit_form(anonymous_client)

    assert "I cannot sign in" in smtp_server.find_latest_mail("help@anara.example").text


async def test_invalid_email_keeps_message_as_text(anonymous_client):
    response = await submit_form(anonymous_client, "name@", "</textarea><script>")

    assert "Check your email address" in response.text
    assert "&lt;/textarea&gt;&lt;script&gt;" in response.text


async def test_smtp_failure_keeps_message(anonymous_client, smtp_server):
    smtp_server.is_available = False

    response = await submit_form(anonymous_client)

    assert response.status_code == 503
    assert "I cannot sign in</textarea>" in response.text


async def test_fourth_request_in_one_hour_is_rate_limited(anonymous_client):
    statuses = [(await submit_form(anonymous_client)).status_code for _ in range(4)]

    assert statuses == [200, 200, 200, 429]
