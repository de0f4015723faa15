import json

import pytest

from tests.intake.factories import build_form, get_intake


@pytest.fixture
def write_form_file(tmp_path):
    def write(text):
        file = tmp_path / "form.json"
        file.write_text(text)
        return str(file)

    return write


async def test_shown_form_can_be_published_as_next_version(run_cli, write_form_file, patient):
    first_intake = await get_intake(patient)
    file = write_form_file((await run_cli("forms", "show")).stdout)

    result = await run_cli("forms", "publish", file)

    assert result.stdout == "Published version 2 with 39 questions.\n"
    assert await get_intake(patient) == first_intake | {"formVersion": 2}


async def test_invalid_form_is_not_published(run_cli, write_form_file, patient):
    file = write_form_file(json.dumps(build_form({"id": "smoking", "type": "single"})))

    result = await run_cli("forms", "publish", file)

    assert result.exit_code == 1
    assert "question 'smoking': options: must not be empty" in result.stderr
    assert (await get_intake(patient))["formVersion"] == 1


async def test_malformed_json_error_names_line(run_cli, write_form_file):
    result = await run_cli("forms", "publish", write_form_file('{\n"sections": ['))

    assert (result.exit_code, "line 2" in result.stderr) == (1, True)


async def test_check_publishes_nothing(run_cli, write_form_file, patient):
    file = write_form_file(json.dumps(build_form({"id": "name", "type": "text"})))

    assert (await run_cli("forms", "check", file)).exit_code == 0
    assert (await get_intake(patient))["formVersion"] == 1


async def test_show_refuses_unknown_version(run_cli):
    result = await run_cli("forms", "show", "--version", "7")

    assert (result.exit_code, result.stderr) == (1, "error: version=7 does not exist\n")
