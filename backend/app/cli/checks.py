"""Checks that the settings work. A check raises on failure, and otherwise returns a remark."""

from collections.abc import Awaitable, Callable, Iterable
from tempfile import TemporaryFile

import anyio
import typer
from asyncpg import InvalidParameterValueError, UndefinedTableError
from redis.asyncio import Redis
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError
from tink import TinkError

from app.core.context import AppContext
from app.core.mail import create_smtp_client
from app.db.migrate import get_head_revision
from app.db.transaction import begin_system_transaction
from app.features.accounts.models import UserAccount
from app.features.billing.payment_client import check_payment_service
from app.features.documents.models import Document, DocumentStatus
from app.features.notifications.push import check_push_configuration

CHECK_TIMEOUT_SECONDS = 30
NOT_CONFIGURED = "not configured"
# Before the first migration, the restricted role or the revision table does not exist.
MISSING_SCHEMA_SQLSTATES = {InvalidParameterValueError.sqlstate, UndefinedTableError.sqlstate}

Check = Callable[[AppContext], Awaitable[str | None]]


class CheckError(Exception):
    pass


async def get_schema_revision(context: AppContext) -> str | None:
    try:
        async with begin_system_transaction(context) as transaction:
            result = await transaction.db.scalars(text("SELECT version_num FROM alembic_version"))
            return result.first()
    except DBAPIError as error:
        if getattr(error.orig, "sqlstate", None) in MISSING_SCHEMA_SQLSTATES:
            return None
        raise


async def check_database(context: AppContext) -> None:
    revision = await get_schema_revision(context)
    if revision != get_head_revision():
        raise CheckError(
            f"schema is at {revision=}, not {get_head_revision()}; run `anara migrate`"
        )


async def check_keys(context: AppContext) -> None:
    """Refuse keys that differ from those of the stored data, before they write anything."""
    try:
        async with begin_system_transaction(context) as transaction:
            account = await transaction.db.scalar(select(UserAccount).limit(1))
            storage_key = await transaction.db.scalar(
                select(Document.storage_key).filter_by(status=DocumentStatus.STORED).limit(1)
            )
    except TinkError as error:
        raise CheckError("DATA_KEYSET does not decrypt the database") from error
    if account and account.email_hash != context.keys.compute_lookup_hash(account.email):
        raise CheckError("LOOKUP_KEY is not the key of this database")
    # A missing file says nothing about the key, and must not stop the server from starting.
    if storage_key and (context.file_store.directory / storage_key).exists():
        try:
            with context.file_store.open_reader(storage_key) as stream:
                stream.read(1)
        except TinkError as error:
            raise CheckError("FILE_KEYSET does not decrypt the stored files") from error


async def check_files(context: AppContext) -> None:
    settings = context.settings
    for directory in (settings.storage_directory, settings.purge_log_file.parent):
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    # An existing log lets a restore tell "no purges yet" from "the log was lost".
    settings.purge_log_file.open("a").close()
    for text_file in (settings.clinic.terms_file, settings.clinic.privacy_file):
        text_file.read_text(encoding="utf-8")


async def check_documents(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        storage_keys = await transaction.db.scalars(
            select(Document.storage_key).filter_by(status=DocumentStatus.STORED)
        )
    if missing_keys := set(storage_keys) - set(context.file_store.list_keys()):
        raise CheckError(f"{len(missing_keys)} files are missing, such as {min(missing_keys)}")


async def check_smtp(context: AppContext) -> None:
    async with create_smtp_client(context.settings.smtp) as client:
        await client.noop()


async def check_redis(context: AppContext) -> str | None:
    if not context.settings.redis_url:
        return NOT_CONFIGURED
    async with Redis.from_url(context.settings.redis_url.get_secret_value()) as client:
        await client.ping()
    return None


async def check_payment(context: AppContext) -> str | None:
    if not context.settings.payment:
        return NOT_CONFIGURED
    await check_payment_service(context.settings.payment)
    return None


async def check_push(context: AppContext) -> str:
    problem_by_platform = await check_push_configuration(context.settings)
    for platform, problem in problem_by_platform.items():
        if problem:
            raise CheckError(f"{platform}: {problem}")
    return ", ".join(f"{platform} ok" for platform in problem_by_platform) or NOT_CONFIGURED


STARTUP_CHECKS: list[Check] = [check_database, check_keys, check_files]
ALL_CHECKS: list[Check] = [
    *STARTUP_CHECKS,
    check_documents,
    check_smtp,
    check_redis,
    check_payment,
    check_push,
]


async def run_checks(context: AppContext, checks: Iterable[Check]) -> None:
    """Print one line per check, and exit with code 1 if any failed."""
    has_failure = False
    for check in checks:
        try:
            with anyio.fail_after(CHECK_TIMEOUT_SECONDS):
                result = await check(context) or "ok"
        except Exception as error:
            has_failure = True
            result = f"FAILED: {(str(error) or type(error).__name__).splitlines()[0]}"
        typer.echo(f"{check.__name__.removeprefix('check_')}: {result}")
    if has_failure:
        raise typer.Exit(1)
