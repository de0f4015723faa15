from contextlib import suppress
from datetime import timedelta

from sqlalchemy import delete, select, update

from app.core.context import AppContext
from app.core.errors import ServiceUnavailableError
from app.core.mail import send_mail
from app.core.scheduler import Job
from app.db.transaction import begin_system_transaction
from app.features.audit.models import AuditAction
from app.features.registration.invitations import audit_invitation
from app.features.registration.models import Invitation

BATCH_SIZE = 20
RETRY_DELAY = timedelta(minutes=15)
RETRY_PERIOD = timedelta(days=7)
INVITATION_LIFETIME = timedelta(days=90)

INVITATION_MAIL_BODY = """Your clinic has invited you to Anara, its private patient app.

Install Anara on your phone and sign in with this email address. You need no password: the app
emails you a code. This invitation lasts {day_count} days.

For help, see {public_url}/help
"""


async def claim_due_invitations(context: AppContext) -> list[Invitation]:
    """Postpone a batch by RETRY_DELAY, so that no other process mails it meanwhile."""
    async with begin_system_transaction(context) as transaction:
        invitations = list(
            await transaction.db.scalars(
                select(Invitation)
                .where(Invitation.mail_due_at <= transaction.now)
                .order_by(Invitation.mail_due_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
        )
        for invitation in invitations:
            is_last_attempt = transaction.now > invitation.created_at + RETRY_PERIOD
            invitation.mail_due_at = None if is_last_attempt else transaction.now + RETRY_DELAY
    return invitations


async def mail_invitations(context: AppContext) -> None:
    body = INVITATION_MAIL_BODY.format(
        public_url=context.settings.public_url, day_count=INVITATION_LIFETIME.days
    )
    for invitation in await claim_due_invitations(context):
        with suppress(ServiceUnavailableError):
            await send_mail(
                context.settings.smtp, invitation.email, "Your invitation to Anara", body
            )
            async with begin_system_transaction(context) as transaction:
                await transaction.db.execute(
                    update(Invitation).filter_by(id=invitation.id).values(mail_due_at=None)
                )


async def delete_expired_invitations(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        result = await transaction.connection.execute(
            delete(Invitation).where(Invitation.created_at <= transaction.now - INVITATION_LIFETIME)
        )
        if result.rowcount:
            await audit_invitation(transaction, None, AuditAction.DELETE)


JOBS = [
    Job(mail_invitations, timedelta(seconds=15)),
    Job(delete_expired_invitations, timedelta(hours=1)),
]
