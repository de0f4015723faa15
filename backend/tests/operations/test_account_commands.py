import pytest

from app.core.keysets import generate_key_settings
from tests.privacy.factories import create_ready_export
from tests.support.database import list_audit_entries
from tests.support.responses import get_error, get_json


async def add_doctor(run_cli, email="doctor@example.com"):
    return await run_cli("staff", "add", email, "--name", "Dr Who", "--role", "doctor")


async def test_added_staff_member_is_listed(run_cli):
    await add_doctor(run_cli, " Doctor@Example.com")

    result = await run_cli("staff", "list")

    assert "doctor@example.com\tDr Who\tdoctor\t0\taccepting" in result.stdout


async def test_add_staff_refuses_email_in_use(run_cli, patient):
    result = await add_doctor(run_cli, patient.email)

    assert (result.exit_code, "already exists" in result.stderr) == (1, True)


async def test_invalid_email_is_usage_error(run_cli):
    assert (await add_doctor(run_cli, "not an email")).exit_code == 2


async def test_deactivate_refuses_staff_member_with_patients(run_cli, patient, doctor):
    result = await run_cli("staff", "deactivate", doctor.email)

    assert (result.exit_code, "patient_count=1" in result.stderr) == (1, True)


async def test_deactivated_staff_member_is_signed_out(run_cli, doctor):
    await run_cli("staff", "deactivate", doctor.email)

    assert get_error(await doctor.client.get("/me")) == (401, "unauthenticated")


async def test_activate_undoes_deactivation(run_cli, doctor, sign_in):
    await run_cli("staff", "deactivate", doctor.email)

    await run_cli("staff", "activate", doctor.email, "--no-accepts-new-patients")

    assert (await (await sign_in(doctor.id)).client.get("/me")).status_code == 200


async def test_change_email_keeps_account(run_cli, patient, sign_in):
    await run_cli("accounts", "change-email", patient.email, "new@example.com")

    session = await sign_in(patient.id)
    assert get_json(await session.client.get("/me"))["email"] == "new@example.com"


async def test_change_email_is_audited_without_actor(run_cli, context, patient):
    await run_cli("accounts", "change-email", patient.email, "new@example.com")

    [entry] = await list_audit_entries(context, patient.id, action="update", resource="account")
    assert entry.actor_id is None


@pytest.mark.parametrize("arguments", [["revoke-sessions"], ["change-email", "new@example.com"]])
async def test_account_command_revokes_sessions(run_cli, patient, arguments):
    await run_cli("accounts", arguments[0], patient.email, *arguments[1:])

    assert (await patient.client.get("/me")).status_code == 401


@pytest.mark.parametrize("arguments", [["revoke-sessions"], ["change-email", "new@example.com"]])
async def test_account_command_ends_the_export_link(
    run_cli, context, patient, anonymous_client, arguments
):
    export = await create_ready_export(context, patient)

    await run_cli("accounts", arguments[0], patient.email, *arguments[1:])

    assert (await anonymous_client.get(export["downloadUrl"])).status_code == 410


async def test_set_date_of_birth_changes_the_profile(run_cli, patient):
    await run_cli("patients", "set-date-of-birth", patient.email, "1989-12-04")

    assert get_json(await patient.client.get("/me"))["patient"]["dateOfBirth"] == "1989-12-04"


async def test_set_date_of_birth_is_audited(run_cli, context, patient):
    await run_cli("patients", "set-date-of-birth", patient.email, "1989-12-04")

    assert len(await list_audit_entries(context, patient.id, resource="profile")) == 1


@pytest.mark.parametrize(("value", "expected_exit_code"), [("2199-01-01", 1), ("04/12/1989", 2)])
async def test_set_date_of_birth_refuses_invalid_date(run_cli, patient, value, expected_exit_code):
    result = await run_cli("patients", "set-date-of-birth", patient.email, value)

    assert result.exit_code == expected_exit_code


async def test_check_passes_with_working_settings(run_cli, patient):
    assert (await run_cli("check")).exit_code == 0


@pytest.mark.parametrize("name", ["data_keyset", "lookup_key"])
async def test_serve_refuses_key_of_other_installation(run_cli, patient, name):
    result = await run_cli("serve", **{name.upper(): generate_key_settings()[name]})

    assert (result.exit_code, f"keys: FAILED: {name.upper()}" in result.stdout) == (1, True)


async def test_missing_setting_is_named(run_cli):
    result = await run_cli("serve", TOKEN_KEY="")

    assert (result.exit_code, result.stderr) == (1, "error: TOKEN_KEY: Field required\n")


async def test_missing_setting_group_is_named_by_its_variables(run_cli):
    result = await run_cli("serve", SMTP_HOST="", SMTP_PORT="", SMTP_SENDER="", SMTP_SECURITY="")

    assert result.stderr.splitlines() == [
        "error: SMTP_HOST: Field required",
        "error: SMTP_SENDER: Field required",
    ]


async def test_serve_on_an_empty_database_asks_for_a_migration(run_cli, empty_cluster):
    result = await run_cli("serve", DATABASE_URL=empty_cluster.database_url)

    assert (result.exit_code, "run `anara migrate`" in result.stdout) == (1, True)


async def test_help_shows_whole_option_names(run_cli):
    assert "--no-accepts-new-patients" in (await run_cli("staff", "add", "--help")).stdout


async def test_several_workers_require_redis(run_cli):
    assert "requires REDIS_URL" in (await run_cli("serve", "--workers", 2)).stderr
