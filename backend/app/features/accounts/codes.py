"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import InvalidInputError, RateLimitError
from app.core.mail import send_mail
from app.db.rate_limits import RateLimit, commit_rate_limits
from app.db.transaction import begin_restricted_transaction
from app.features.accounts.models import SignInCode

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5

EMAIL_AND_IP_LIMIT = RateLimit("codes_per_email_and_ip", 5, timedelta(minutes=15))
EMAIL_HOURLY_LIMIT = RateLimit("hourly_codes_per_email", 25, timedelta(hours=1))
EMAIL_DAILY_LIMIT = RateLimit("daily_codes_per_email", 60, timedelta(days=1))
IP_LIMIT = RateLimit("codes_per_ip", 300, timedelta(hours=1))

CODE_MAIL_BODY = """Your Anara code is {code}

It works once and expires in {minutes} minutes. Nobody from the clinic will ask you for it.

If you did not ask for a code, you can ignore this email.
"""


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def compute_code_hash(context: AppContext, email: str, code: str) -> bytes:
    return context.keys.compute_lookup_hash(f"{email} {code}")


async def send_code(context: AppContext, email: str, client_address: str) -> None:
    """Mail a new code, which replaces any earlier one. It never reads whether `email` is known."""
    await commit_rate_limits(
        context,
        {
            EMAIL_AND_IP_LIMIT: f"{email} {client_address}",
            EMAIL_HOURLY_LIMIT: email,
            EMAIL_DAILY_LIMIT: email,
            IP_LIMIT: client_address,
        },
    )
    code = generate_code()
    async with begin_restricted_transaction(context) as transaction:
        values = {
            "code_hash": compute_code_hash(context, email, code),
            "attempt_count": 0,
            "expires_at": transaction.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        await transaction.db.execute(
            insert(SignInCode)
            .values(email_hash=context.keys.compute_lookup_hash(email), **values)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
        )
    body = CODE_MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    await send_mail(context.settings.smtp, email, "Your Anara sign-in code", body)


async def consume_code(context: AppContext, email: str, code: str) -> None:
    """Count one attempt and delete the code if it is right. Call it outside any transaction."""
    matches_email = SignInCode.email_hash == context.keys.compute_lookup_hash(email)
    # Refusals are raised after the block, so that the attempt is committed.
    async with begin_restricted_transaction(context) as transaction:
        stored_code = await transaction.db.scalar(
            update(SignInCode)
            .where(matches_email, SignInCode.expires_at > transaction.now)
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode)
        )
        if (
            stored_code
            and stored_code.attempt_count <= MAX_CODE_ATTEMPTS
            and hmac.compare_digest(stored_code.code_hash, compute_code_hash(context, email, code))
        ):
            await transaction.db.execute(delete(SignInCode).where(matches_email))
            return
    if stored_code is None:
        raise InvalidInputError(ErrorCode.CODE_EXPIRED, "no unexpired code exists for email")
    if stored_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise RateLimitError(
            ErrorCode.TOO_MANY_ATTEMPTS, f"code reached MAX_CODE_ATTEMPTS={MAX_CODE_ATTEMPTS}"
        )
    raise InvalidInputError(ErrorCode.INVALID_CODE, "code does not match")
