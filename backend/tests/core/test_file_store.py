import pytest
from tink import TinkError

CONTENT = b"confidential report " * 100_000


@pytest.fixture
def store(context):
    return context.file_store


def write_then_fail(store, key):
    with store.open_writer(key) as stream:
        stream.write(CONTENT)
        raise OSError("disk is full")


def test_file_reads_back_unchanged(store):
    store.write_file("patient/file", CONTENT)

    assert store.read_file("patient/file") == CONTENT


def test_stored_file_has_no_plaintext(store):
    store.write_file("patient/file", CONTENT)

    assert b"confidential" not in (store.directory / "patient/file").read_bytes()


def test_failed_write_leaves_no_file(store):
    with pytest.raises(OSError, match="disk is full"):
        write_then_fail(store, "patient/file")

    assert list((store.directory / "patient").iterdir()) == []


def test_file_moved_to_other_key_does_not_decrypt(store):
    store.write_file("patient/file", CONTENT)
    (store.directory / "patient/file").rename(store.directory / "patient/other")

    with pytest.raises(TinkError):
        store.read_file("patient/other")
