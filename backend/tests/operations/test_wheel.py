import subprocess
from zipfile import ZipFile

import pytest

from tests.operations.programs import find_program
from tests.support.server import BACKEND_DIRECTORY


@pytest.fixture(scope="module")
def wheel_paths(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    command = [find_program("poetry"), "build", "--format", "wheel", "--output", output_directory]
    subprocess.run(command, cwd=BACKEND_DIRECTORY, check=True)
    with ZipFile(next(output_directory.iterdir())) as wheel:
        return {name for name in wheel.namelist() if ".dist-info/" not in name}


def test_wheel_holds_exactly_the_app_package(wheel_paths):
    expected_paths = {
        path.relative_to(BACKEND_DIRECTORY).as_posix()
        for path in (BACKEND_DIRECTORY / "app").rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    assert wheel_paths == expected_paths
