import os
import re
import shlex
import signal
import sys

import anyio
import pytest
from sqlalchemy import select

from app.db.transaction import begin_system_transaction
from app.features.messages.models import Message
from dev.processes import ANARA_COMMAND, run_process
from dev.seed import seed_database
from dev.settings import build_environment
from tests.documents.factories import upload_document
from tests.operations.snapshot import read_all_data
from tests.support.database import wait_for_blocked_session
from tests.support.server import BACKEND_DIRECTORY


async def count_values_with_old_key(run_cli, keysets):
    result = await run_cli("keys", "retire", **keysets)
    return int(re.search(r"(\d+) values", result.stderr)[1])


def parse_variables(result):
    return dict(assignment.split("=", 1) for assignment in shlex.split(result.stdout))


@pytest.fixture
async def stored_data(context):
    await seed_database(context)
    return await read_all_data(context)


@pytest.fixture
async def extended_keysets(run_cli):
    return parse_variables(await run_cli("keys", "add"))


@pytest.fixture
def process_environment(context, extended_keysets):
    return os.environ | build_environment(context.settings) | extended_keysets


@pytest.fixture
def read_with_new_keys_only(run_cli, create_test_app, extended_keysets):
    async def read():
        keysets = parse_variables(await run_cli("keys", "retire", **extended_keysets))
        assert [keyset.count("keyId") for keyset in keysets.values()] == [1, 1]
        app = create_test_app(**{name.lower(): keyset for name, keyset in keysets.items()})
        return await read_all_data(app.state.context)

    return read


async def test_everything_opens_without_old_keys_after_rotation(
    run_cli, stored_data, extended_keysets, read_with_new_keys_only
):
    await run_cli("keys", "rotate", **extended_keysets)

    assert await read_with_new_keys_only() == stored_data


async def test_rotation_killed_among_values_resumes(
    run_cli, context, stored_data, extended_keysets, process_environment, read_with_new_keys_only
):
    value_count = await count_values_with_old_key(run_cli, extended_keysets)
    # The lock stops the rotation at the messages, after it has committed earlier tables.
    async with begin_system_transaction(context) as transaction:
        await transaction.db.execute(select(Message.id).limit(1).with_for_update())
        with run_process(ANARA_COMMAND, "keys", "rotate", env=process_environment) as process:
            await wait_for_blocked_session(transaction)
            process.kill()
    assert 0 < await count_values_with_old_key(run_cli, extended_keysets) < value_count

    await run_cli("keys", "rotate", **extended_keysets)

    assert await read_with_new_keys_only() == stored_data


async def test_rotation_killed_in_a_file_resumes(
    run_cli, stored_data, extended_keysets, process_environment, read_with_new_keys_only
):
    command = [sys.executable, "-m", "tests.operations.rotation_process"]
    process = await anyio.run_process(
        command, cwd=BACKEND_DIRECTORY, env=process_environment, check=False
    )
    assert process.returncode == -signal.SIGKILL, process.stderr.decode()

    result = await run_cli("keys", "rotate", **extended_keysets)

    _, stored_files = stored_data
    assert result.stdout == f"Re-encrypted 0 values and {len(stored_files) - 1} files.\n"
    assert await read_with_new_keys_only() == stored_data


async def test_second_rotation_changes_nothing(run_cli, patient, extended_keysets):
    await upload_document(patient)
    await run_cli("keys", "rotate", **extended_keysets)

    result = await run_cli("keys", "rotate", **extended_keysets)

    assert "Re-encrypted 0 values and 0 files." in result.stdout


async def test_retire_refuses_while_data_needs_old_key(run_cli, patient, extended_keysets):
    result = await run_cli("keys", "retire", **extended_keysets)

    assert (result.exit_code, result.stdout) == (1, "")


async def test_rotation_names_a_damaged_file_and_reencrypts_the_others(
    run_cli, context, patient, extended_keysets
):
    for _ in range(3):
        await upload_document(patient)
    damaged_key = context.file_store.list_keys()[0]
    (context.file_store.directory / damaged_key).write_bytes(b"damaged")

    result = await run_cli("keys", "rotate", **extended_keysets)

    assert (result.exit_code, damaged_key in result.stderr) == (1, True)
    assert "0 values and 1 files" in (await run_cli("keys", "retire", **extended_keysets)).stderr
