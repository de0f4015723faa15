import shlex

import pytest

from app.cli import rotation
from dev.seed import seed_database
from tests.documents.factories import upload_document
from tests.operations.snapshot import read_all_data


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


async def test_interrupted_rotation_resumes(
    run_cli, stored_data, extended_keysets, read_with_new_keys_only, monkeypatch
):
    monkeypatch.setattr(rotation, "BATCH_SIZE", 2)
    with monkeypatch.context() as patch:
        patch.setattr(rotation, "ENCRYPTED_COLUMNS", rotation.ENCRYPTED_COLUMNS[:3])
        patch.setattr(rotation, "reencrypt_file", lambda *_: None)
        await run_cli("keys", "rotate", **extended_keysets)

    await run_cli("keys", "rotate", **extended_keysets)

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
