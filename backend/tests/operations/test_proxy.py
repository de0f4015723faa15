"""Runs deploy/nginx.conf with only its addresses and paths replaced."""

import ssl
import subprocess
from pathlib import Path

import aiohttp
import pytest
import socketio
from httpx import AsyncClient

from dev.processes import find_free_port, run_process, wait_for_port
from tests.documents.factories import SMALL_PDF, build_upload_request
from tests.operations.programs import find_program

PROXY_CONFIG_FILE = Path(__file__).parents[3] / "deploy/nginx.conf"
MAIN_CONFIG = """
daemon off;
master_process off;
pid nginx.pid;
events {{}}
http {{
    client_body_temp_path temp; proxy_temp_path temp; fastcgi_temp_path temp;
    uwsgi_temp_path temp; scgi_temp_path temp; access_log off;
    {site_config}
}}
"""
MIB = 1024 * 1024


@pytest.fixture
def tls_context(tmp_path):
    command = (
        "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=anara"
        " -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
    )
    subprocess.run([find_program("openssl"), *command.split()], cwd=tmp_path, check=True)
    return ssl.create_default_context(cafile=tmp_path / "fullchain.pem")


@pytest.fixture
async def proxy_url(server_url, tls_context, tmp_path):
    port = find_free_port()
    site_config = (
        PROXY_CONFIG_FILE.read_text()
        .replace("listen 443", f"listen 127.0.0.1:{port}")
        .replace("http://127.0.0.1:8000", server_url)
        .replace("/etc/anara/tls", str(tmp_path))
        .replace("/var/log/nginx", str(tmp_path))
    )
    (tmp_path / "nginx.conf").write_text(MAIN_CONFIG.format(site_config=site_config))
    with run_process(find_program("nginx"), "-p", tmp_path, "-c", "nginx.conf", "-e", "stderr"):
        await wait_for_port(port)
        yield f"https://127.0.0.1:{port}"


@pytest.fixture
async def proxy_client(proxy_url, tls_context, patient):
    options = {"headers": patient.client.headers, "verify": tls_context, "timeout": 60}
    async with AsyncClient(base_url=proxy_url, **options) as client:
        yield client


async def test_response_has_hsts_header(proxy_client):
    assert "max-age" in (await proxy_client.get("/me")).headers["Strict-Transport-Security"]


async def test_websocket_upgrade_passes(proxy_url, tls_context, patient):
    async with aiohttp.ClientSession(connector=aiohttp.TCPConnector(ssl=tls_context)) as session:
        client = socketio.AsyncClient(http_session=session, reconnection=False, request_timeout=30)
        await client.connect(
            proxy_url, auth={"token": patient.token}, transports=["websocket"], wait_timeout=30
        )

        assert client.connected
        await client.disconnect()


@pytest.mark.parametrize(("size_bytes", "status"), [(25 * MIB, 201), (27 * MIB, 413)])
async def test_body_limit_admits_largest_document(proxy_client, size_bytes, status):
    request = build_upload_request(SMALL_PDF.ljust(size_bytes))

    assert (await proxy_client.post("/documents", **request)).status_code == status


async def test_forged_forwarded_address_does_not_evade_rate_limit(proxy_client):
    for index in range(6):
        response = await proxy_client.post(
            "/auth/code",
            json={"email": "name@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )

    assert response.status_code == 429


async def test_access_log_omits_url(proxy_client, tmp_path):
    await proxy_client.get("/health?token=secret")
    # nginx has logged the first request by the time that it answers the second.
    await proxy_client.get("/health")

    log = (tmp_path / "access.log").read_text()
    assert "GET 204" in log
    assert "secret" not in log
