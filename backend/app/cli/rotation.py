"""Re-encrypts stored data with the primary keys. It skips finished data, so it can resume."""

import shutil
from collections.abc import AsyncIterator
from contextlib import suppress
from typing import Any

from sqlalchemy import (
    Column,
    ColumnElement,
    LargeBinary,
    bindparam,
    func,
    select,
    tuple_,
    type_coerce,
    update,
)
from tink import TinkError

from app.core.context import AppContext
from app.core.encryption import load_file_cipher
from app.core.file_store import EncryptedFileStore
from app.core.keysets import remove_old_keys
from app.db.encrypted import Encrypted
from app.db.transaction import begin_system_transaction
from app.features.tables import metadata

BATCH_SIZE = 1000
# A Tink ciphertext starts with a version byte and the four bytes of its key's id.
KEY_PREFIX_LENGTH = 5

ENCRYPTED_COLUMNS = [
    column
    for table in metadata.sorted_tables
    for column in table.columns
    if isinstance(column.type, Encrypted)
]


def build_old_key_filter(context: AppContext, column: Column[Any]) -> ColumnElement[bool]:
    primary_prefix = context.keys.data_cipher.encrypt(b"", b"")[:KEY_PREFIX_LENGTH]
    return func.substr(column, 1, KEY_PREFIX_LENGTH, type_=LargeBinary) != primary_prefix


async def count_values_with_old_key(context: AppContext) -> int:
    async with begin_system_transaction(context) as transaction:
        counts = [
            await transaction.db.scalar(
                select(func.count()).where(build_old_key_filter(context, column))
            )
            for column in ENCRYPTED_COLUMNS
        ]
    return sum(filter(None, counts))


async def reencrypt_column(context: AppContext, column: Column[Any]) -> AsyncIterator[int]:
    """Commit one batch at a time, and yield each batch's row count."""
    cipher = context.keys.data_cipher
    key_columns = list(column.table.primary_key)
    select_batch = (
        select(type_coerce(column, LargeBinary), *key_columns)
        .where(build_old_key_filter(context, column))
        .order_by(*key_columns)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    parameter_names = [f"key_{key_column.name}" for key_column in key_columns]
    update_row = (
        update(column.table)
        .where(tuple_(*key_columns) == tuple_(*map(bindparam, parameter_names)))
        .values({column: bindparam("ciphertext", type_=LargeBinary)})
    )
    statement = select_batch
    while True:
        async with begin_system_transaction(context) as transaction:
            rows = (await transaction.connection.execute(statement)).all()
            if not rows:
                return
            parameters = [
                {
                    "ciphertext": cipher.encrypt(cipher.decrypt(ciphertext, b""), b""),
                    **dict(zip(parameter_names, key, strict=True)),
                }
                for ciphertext, *key in rows
            ]
            await transaction.connection.execute(update_row, parameters)
        yield len(rows)
        # Starting after the last row keeps the total work linear.
        statement = select_batch.where(tuple_(*key_columns) > tuple(rows[-1][1:]))


def list_files_with_old_key(context: AppContext) -> list[str]:
    primary_keyset = remove_old_keys(context.settings.file_keyset.get_secret_value())
    store = EncryptedFileStore(context.file_store.directory, load_file_cipher(primary_keyset))
    old_keys = []
    for key in store.list_keys():
        try:
            with store.open_reader(key) as stream:
                stream.read(1)
        except TinkError:
            old_keys.append(key)
        except FileNotFoundError:
            continue
    return old_keys


def reencrypt_file(store: EncryptedFileStore, key: str) -> None:
    """Replace the file atomically. A file that a server deletes meanwhile stays deleted."""
    with (
        suppress(FileNotFoundError),
        store.open_reader(key) as source,
        store.open_writer(key) as destination,
    ):
        shutil.copyfileobj(source, destination)
        (store.directory / key).stat()
