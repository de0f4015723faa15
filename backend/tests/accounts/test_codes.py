import asyncio

import pytest

from app.features.accounts import codes
from app.features.accounts.jobs import delete_expired_rows
from app.features.accounts.models import SignInCode
from tests.accounts.conftest import EMAIL
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json


def get_wrong_code(code):
    return "111111" if code != "111111" else "222222"


async def request_codes(client, count, email=EMAIL):
    return [await client.post("/auth/code", json={"email": email}) for _ in range(count)]


async def test_verify_returns_role_of_known_user(request_code, verify_code, doctor):
    response = await verify_code(await request_code(doctor.email), doctor.email)

    assert get_json(response)["role"] == "doctor"


async def test_verify_returns_no_role_for_unknown_email(request_code, verify_code):
    assert get_json(await verify_code(await request_code()))["role"] is None


async def test_email_ignores_case_and_surrounding_spaces(request_code, verify_code):
    code = await request_code(" Name@Example.com")

    assert (await verify_code(code, "name@example.com")).status_code == 200


async def test_code_keeps_leading_zero(request_code, verify_code, monkeypatch):
    monkeypatch.setattr(codes.secrets, "randbelow", lambda _: 12345)

    assert await request_code() == "012345"
    assert (await verify_code("012345")).status_code == 200


async def test_code_response_is_same_for_known_and_unknown_email(anonymous_client, patient):
    [known] = await request_codes(anonymous_client, 1, patient.email)
    [unknown] = await request_codes(anonymous_client, 1)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_wrong_code_is_refused(request_code, verify_code):
    response = await verify_code(get_wrong_code(await request_code()))

    assert get_error(response) == (422, "invalid_code")


async def test_code_works_once_in_parallel(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


async def test_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = await request_code()
    clock.advance(minutes=10)

    assert get_error(await verify_code(code)) == (422, "code_expired")


async def test_fifth_attempt_is_accepted(request_code, verify_code):
    code = await request_code()
    for _ in range(4):
        await verify_code(get_wrong_code(code))

    assert (await verify_code(code)).status_code == 200


async def test_sixth_attempt_is_refused_even_when_right(request_code, verify_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(get_wrong_code(code))

    assert get_error(await verify_code(code)) == (429, "too_many_attempts")


async def test_parallel_attempts_are_each_counted(request_code, verify_code):
    code = await request_code()

    await asyncio.gather(*(verify_code(get_wrong_code(code)) for _ in range(5)))

    assert get_error(await verify_code(code)) == (429, "too_many_attempts")


async def test_new_code_replaces_earlier_code(request_code, verify_code, monkeypatch):
    monkeypatch.setattr(codes, "generate_code", iter(["111111", "222222"]).__next__)
    earlier_code = await request_code()
    await request_code()

    assert get_error(await verify_code(earlier_code)) == (422, "invalid_code")


async def test_sixth_code_for_one_email_and_ip_is_rate_limited(anonymous_client):
    responses = await request_codes(anonymous_client, 6)

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_rate_limit_ends_with_its_window(anonymous_client, clock):
    await request_codes(anonymous_client, 6)
    clock.advance(minutes=15)

    assert (await request_codes(anonymous_client, 1))[0].status_code == 204


@pytest.mark.parametrize(
    ("email", "client_address"), [("other@example.com", "192.0.2.1"), (EMAIL, "192.0.2.2")]
)
async def test_rate_limit_spares_other_email_or_ip(create_client, email, client_address):
    await request_codes(create_client(client_address="192.0.2.1"), 6)

    [response] = await request_codes(create_client(client_address=client_address), 1, email)

    assert response.status_code == 204


async def test_one_email_is_rate_limited_across_ips(create_client):
    for index in range(5):
        await request_codes(create_client(client_address=f"192.0.2.{index}"), 5)

    [response] = await request_codes(create_client(client_address="192.0.2.99"), 1)

    assert get_error(response) == (429, "rate_limited")


async def test_smtp_failure_has_its_own_error(anonymous_client, smtp_server):
    smtp_server.is_available = False

    [response] = await request_codes(anonymous_client, 1)

    assert get_error(response) == (503, "mail_unavailable")


async def test_job_deletes_only_expired_codes(request_code, context, clock):
    await request_code("early@example.com")
    clock.advance(minutes=10)
    await request_code("late@example.com")

    await delete_expired_rows(context)

    [remaining_code] = await list_rows(context, SignInCode)
    assert remaining_code.expires_at > clock.now
