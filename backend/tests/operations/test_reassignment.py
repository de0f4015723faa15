from app.features.registration.models import Invitation
from tests.support.database import list_audit_entries, list_rows


async def get_status(staff_member, patient):
    return (await staff_member.client.get(f"/patients/{patient.id}")).status_code


async def reassign_all(run_cli, predecessor, successor):
    return await run_cli(
        "patients", "reassign-all", "--from", predecessor.email, "--to", successor.email
    )


async def test_reassign_moves_access(run_cli, patient, doctor, other_doctor):
    await run_cli("patients", "reassign", patient.email, "--to", other_doctor.email)

    assert (await get_status(doctor, patient), await get_status(other_doctor, patient)) == (
        403,
        200,
    )


async def test_reassign_is_audited(run_cli, context, patient, other_doctor):
    await run_cli("patients", "reassign", patient.email, "--to", other_doctor.email)

    assert len(await list_audit_entries(context, patient.id, resource="care_team")) == 1


async def test_reassign_all_allows_deactivation(
    run_cli, patient, other_patient, doctor, other_doctor
):
    await reassign_all(run_cli, doctor, other_doctor)

    assert (await run_cli("staff", "deactivate", doctor.email)).exit_code == 0


async def test_reassign_all_moves_invitations(run_cli, context, doctor, other_doctor, coordinator):
    team_options = ["--doctor", doctor.email, "--coordinator", coordinator.email]
    await run_cli("patients", "invite", "new@example.com", "--name", "New", *team_options)

    await reassign_all(run_cli, doctor, other_doctor)

    assert [row.doctor_id for row in await list_rows(context, Invitation)] == [other_doctor.id]


async def test_reassign_all_refuses_other_role(run_cli, patient, doctor, other_coordinator):
    result = await reassign_all(run_cli, doctor, other_coordinator)

    assert (result.exit_code, await get_status(doctor, patient)) == (1, 200)
