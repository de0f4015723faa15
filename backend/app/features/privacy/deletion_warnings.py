"""The email that precedes a purge."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select, update

from app.core.context import AppContext
from app.core.errors import RateLimitError, ServiceUnavailableError
from app.core.mail import send_mail
from app.core.time import format_date, get_local_date
from app.db.rate_limits import RateLimit, commit_rate_limits
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.privacy.deletion import GRACE_PERIOD, get_purge_time

WARNING_LEAD_TIME = timedelta(hours=48)
# Acts as a lease: of several processes, only one mails a patient in each window.
WARNING_ATTEMPT_LIMIT = RateLimit("deletion_warnings_per_patient", 1, timedelta(minutes=15))
REQUEST_UPDATE = Access(AuditAction.UPDATE, AuditResource.DELETION_REQUEST)

WARNING_MAIL_SUBJECT = "Your Anara account will be deleted soon"
WARNING_MAIL_BODY = """You asked us to delete your Anara account. We will do so on {purge_date}.
After that, it cannot be restored.

To keep your account, sign in to the app before that day and choose "Keep my account". To keep a
copy, choose "Export my data" in Settings and download it before that day.

If you still want your account deleted, you don't need to do anything.

For help, see {public_url}/help
"""


async def postpone_imminent_deletions(transaction: Transaction) -> None:
    """Give each request at least WARNING_LEAD_TIME and a new warning, in a system transaction."""
    earliest_request = transaction.now - GRACE_PERIOD + WARNING_LEAD_TIME
    patient_ids = await transaction.db.scalars(
        update(PatientProfile)
        .where(PatientProfile.deletion_requested_at < earliest_request)
        .values(deletion_requested_at=earliest_request, deletion_warned_at=None)
        .returning(PatientProfile.patient_id)
    )
    await write_audit_entries(transaction, patient_ids.all(), REQUEST_UPDATE)


async def send_deletion_warning(context: AppContext, profile: PatientProfile, email: str) -> None:
    patient_id, requested_at = profile.patient_id, profile.deletion_requested_at
    await commit_rate_limits(context, {WARNING_ATTEMPT_LIMIT: str(patient_id)})
    purge_date = get_local_date(get_purge_time(profile, context.clock()), profile.time_zone)
    body = WARNING_MAIL_BODY.format(
        purge_date=format_date(purge_date), public_url=context.settings.public_url
    )
    await send_mail(context.settings.smtp, email, WARNING_MAIL_SUBJECT, body)
    async with begin_system_transaction(context) as transaction:
        await transaction.db.execute(
            update(PatientProfile)
            .filter_by(patient_id=patient_id, deletion_requested_at=requested_at)
            .values(deletion_warned_at=transaction.now)
        )
        await write_audit_entries(transaction, [patient_id], REQUEST_UPDATE)


async def send_deletion_warnings(context: AppContext) -> None:
    """Mail each patient once, in the last WARNING_LEAD_TIME of their grace period."""
    async with begin_system_transaction(context) as transaction:
        cutoff = transaction.now - GRACE_PERIOD
        result = await transaction.db.execute(
            select(PatientProfile, UserAccount.email)
            .join(UserAccount, UserAccount.id == PatientProfile.patient_id)
            .where(
                PatientProfile.deletion_requested_at.between(cutoff, cutoff + WARNING_LEAD_TIME),
                PatientProfile.deletion_warned_at.is_(None),
            )
        )
        recipients = result.all()
    for profile, email in recipients:
        with suppress(RateLimitError, ServiceUnavailableError):
            await send_deletion_warning(context, profile, email)
