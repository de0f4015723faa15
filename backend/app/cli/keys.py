"""Commands for the secret keys."""

import typer
from tink import TinkError

from app.cli import rotation
from app.cli.runner import create_progress_bar, exit_with_error, load_settings, run_with_context
from app.core.context import AppContext
from app.core.keysets import (
    TEMPLATE_BY_SETTING,
    add_primary_key,
    generate_key_settings,
    remove_old_keys,
)
from app.core.settings import Settings
from app.db.transaction import begin_system_transaction
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries

cli = typer.Typer(help="Generate and rotate the secret keys.", no_args_is_help=True)


def print_settings(values: dict[str, str]) -> None:
    for name, value in values.items():
        typer.echo(f"{name.upper()}='{value}'")


def get_keysets(settings: Settings) -> dict[str, str]:
    return {name: getattr(settings, name).get_secret_value() for name in TEMPLATE_BY_SETTING}


@cli.command("generate")
def generate_keys() -> None:
    """Print the keys for a new installation, as lines for an environment file."""
    print_settings(generate_key_settings())


@cli.command("add")
def add_keys() -> None:
    """Rotation, step 1: print the keysets with a new primary key each."""
    keysets = get_keysets(load_settings())
    print_settings({name: add_primary_key(name, keyset) for name, keyset in keysets.items()})


@cli.command("rotate")
def rotate_keys() -> None:
    """Rotation, step 2: re-encrypt everything with the primary keys. Rerun it to resume."""

    async def reencrypt_all(context: AppContext) -> None:
        async with begin_system_transaction(context) as transaction:
            access = Access(AuditAction.UPDATE, AuditResource.KEYS)
            await write_audit_entries(transaction, [None], access)
        value_count = await rotation.count_values_with_old_key(context)
        file_keys = rotation.list_files_with_old_key(context)
        damaged_keys = []
        with create_progress_bar("Re-encrypting", value_count + len(file_keys)) as advance:
            for column in rotation.ENCRYPTED_COLUMNS:
                async for row_count in rotation.reencrypt_column(context, column):
                    advance(row_count)
            for key in file_keys:
                try:
                    rotation.reencrypt_file(context.file_store, key)
                except TinkError:
                    damaged_keys.append(key)
                advance(1)
        if damaged_keys:
            exit_with_error(
                *(f"no key decrypts {key}; restore it from a backup" for key in damaged_keys)
            )
        typer.echo(f"Re-encrypted {value_count} values and {len(file_keys)} files.")

    run_with_context(reencrypt_all)


@cli.command("retire")
def retire_keys() -> None:
    """Rotation, step 3: print the keysets without their old keys, if nothing needs those."""

    async def count_old_items(context: AppContext) -> tuple[int, int]:
        value_count = await rotation.count_values_with_old_key(context)
        return value_count, len(rotation.list_files_with_old_key(context))

    value_count, file_count = run_with_context(count_old_items)
    if value_count or file_count:
        exit_with_error(
            f"{value_count} values and {file_count} files use an old key; run `anara keys rotate`"
        )
    keysets = get_keysets(load_settings())
    print_settings({name: remove_old_keys(keyset) for name, keyset in keysets.items()})
