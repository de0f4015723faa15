import socket

from cryptography.hazmat.primitives.asymmetric import ec

from app.features.notifications.push import check_push_configuration
from dev.push.server import serialize_key


async def check_settings(create_test_app, **overrides):
    return await check_push_configuration(create_test_app(**overrides).state.context.settings)


async def test_check_passes_with_working_credentials(context):
    assert await check_push_configuration(context.settings) == {"ios": None, "android": None}


async def test_check_lists_no_platform_when_push_is_off(create_test_app):
    assert await check_settings(create_test_app) == {}


async def test_check_reports_a_key_that_apns_refuses(create_test_app, push_settings):
    other_key = serialize_key(ec.generate_private_key(ec.SECP256R1()))

    problems = await check_settings(
        create_test_app, apns=push_settings["apns"] | {"private_key": other_key}
    )

    assert problems == {"ios": "APNs returned status=403 reason=InvalidProviderToken"}


async def test_check_reports_malformed_credentials_without_quoting_them(
    create_test_app, push_settings
):
    problems = await check_settings(
        create_test_app,
        apns=push_settings["apns"] | {"private_key": "secret"},
        fcm=push_settings["fcm"] | {"service_account": "secret"},
    )

    assert ["malformed" in problem for problem in problems.values()] == [True, True]
    assert "secret" not in str(problems)


async def test_check_reports_an_unreachable_service(create_test_app, push_settings):
    # A socket that is bound but not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"

        problems = await check_settings(create_test_app, fcm=push_settings["fcm"] | {"url": url})

    assert problems == {"android": "the request failed with ConnectError"}
