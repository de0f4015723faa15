import pytest

from app.core.actor import Role
from app.features.registration.models import Invitation
from tests.support.database import list_rows

HEADER = "email,name,doctor,coordinator\n"
ROW = "zoe@example.com,Zoë Shah,{doctor},{coordinator}\n"


@pytest.fixture
def import_csv(run_cli, tmp_path, doctor, coordinator):
    async def run(text, *options, encoding="utf-8"):
        csv_file = tmp_path / "patients.csv"
        content = text.format(doctor=doctor.email, coordinator=coordinator.email)
        csv_file.write_bytes(content.encode(encoding))
        return await run_cli("patients", "import", csv_file, *options)

    return run


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(HEADER + ROW, id="plain"),
        pytest.param("\ufeff" + HEADER + ROW, id="byte-order mark"),
        pytest.param((HEADER + ROW).replace("\n", "\r\n"), id="CRLF"),
        pytest.param((HEADER + ROW).replace(",", ";"), id="semicolons"),
        pytest.param((HEADER + ROW).replace(",", "\t"), id="tabs"),
        pytest.param(HEADER + '"zoe@example.com","Zoë\nShah",{doctor},{coordinator}', id="quotes"),
        pytest.param("E-mail Address, Full Name ,DOCTOR,Coordinator\n" + ROW, id="header case"),
        pytest.param(HEADER + "\n,,,\n" + ROW + "\n", id="empty rows"),
        pytest.param("Patients, January\n\n" + HEADER + ROW, id="title"),
        pytest.param("notes," + HEADER + "x," + ROW, id="extra column"),
        pytest.param(HEADER + ROW.replace("ë", "e\u0308"), id="combining accent"),
        pytest.param(HEADER + ROW + ROW, id="repeated row"),
        pytest.param(HEADER + " Zoe@Example.com ,Zoë Shah,dr helen marsh,Amara Okafor", id="names"),
    ],
)
async def test_import_reads_spreadsheet_variant(import_csv, context, doctor, coordinator, text):
    await import_csv(text)

    [row] = await list_rows(context, Invitation)
    assert (row.email, row.full_name, row.doctor_id, row.coordinator_id) == (
        "zoe@example.com",
        "Zoë Shah",
        doctor.id,
        coordinator.id,
    )


@pytest.mark.parametrize(
    ("invalid_row", "expected_message"),
    [
        ("mei@,Mei,{doctor},{coordinator}", "row 3, column email: 'mei@' is invalid"),
        ("mei@example.com,,{doctor},{coordinator}", "row 3, column name: '' is empty"),
        ("mei@example.com,Mei\0,{doctor},{coordinator}", "contains a NUL byte (U+0000)"),
        ("mei@example.com,\x1b[32mMei,{doctor},{coordinator}", "a control character (U+001B)"),
        ("mei@example.com,Mei,{coordinator},{coordinator}", "row 3, column doctor"),
        ("mei@example.com,Mei,{doctor}", "row 3, column coordinator: '' is empty"),
        ("mei@example.com,Lin, Mei,{doctor},{coordinator}", "row 3: has more cells"),
        ('mei@example.com,"Mei,{doctor},{coordinator}', "row 3: is not valid CSV"),
        ("zoe@example.com,Sam Shah,{doctor},{coordinator}", "is also in row 2"),
    ],
)
async def test_invalid_row_is_named_and_imports_nothing(
    import_csv, context, invalid_row, expected_message
):
    result = await import_csv(HEADER + ROW + invalid_row)

    assert (result.exit_code, await list_rows(context, Invitation)) == (1, [])
    assert expected_message in result.stderr


async def test_missing_column_is_named(import_csv):
    assert "lacks these columns: coordinator" in (await import_csv("email,name,doctor\n")).stderr


async def test_empty_file_is_named_as_the_cause(import_csv):
    assert "the file is empty" in (await import_csv("")).stderr


@pytest.mark.parametrize(
    "name", ["Dr Jose\u0301 O'Neil", "Dr José O’Neil"], ids=["combining accent", "curly apostrophe"]
)
async def test_staff_name_matches_in_another_encoding_of_its_characters(
    import_csv, context, create_staff_member, name
):
    member = await create_staff_member(Role.DOCTOR, "Dr José O'Neil")

    await import_csv(HEADER + ROW.replace("{doctor}", name))

    assert [row.doctor_id for row in await list_rows(context, Invitation)] == [member.id]


async def test_ambiguous_staff_name_is_refused(import_csv, create_staff_member):
    await create_staff_member(Role.DOCTOR, "Dr Helen Marsh")

    result = await import_csv(HEADER + "zoe@example.com,Zoë,Dr Helen Marsh,{coordinator}")

    assert "use the email" in result.stderr


async def test_other_encoding_is_refused_with_the_fix(import_csv):
    assert 'save it as "CSV UTF-8"' in (await import_csv(HEADER + ROW, encoding="cp1252")).stderr


async def test_dry_run_saves_nothing(import_csv, context):
    result = await import_csv(HEADER + ROW, "--dry-run")

    assert "Would invite: 1." in result.stdout
    assert await list_rows(context, Invitation) == []


async def test_second_import_adds_nothing(import_csv):
    await import_csv(HEADER + ROW)

    result = await import_csv(HEADER + ROW)

    assert "Invited: 0. Already invited or registered: 1." in result.stdout


async def test_import_skips_registered_patient(import_csv, context, patient):
    await import_csv(HEADER + ROW.replace("zoe@example.com", patient.email))

    assert await list_rows(context, Invitation) == []


@pytest.mark.parametrize(("options", "is_mail_due"), [([], False), (["--send-mail"], True)])
async def test_import_mails_only_on_request(import_csv, context, options, is_mail_due):
    await import_csv(HEADER + ROW, *options)

    [row] = await list_rows(context, Invitation)
    assert (row.mail_due_at is not None) == is_mail_due
