"""Every feature's routes and jobs."""

from app.features.accounts.jobs import JOBS as ACCOUNTS_JOBS
from app.features.accounts.router import router as accounts_router
from app.features.appointments.jobs import JOBS as APPOINTMENTS_JOBS
from app.features.appointments.router import router as appointments_router
from app.features.billing.jobs import JOBS as BILLING_JOBS
from app.features.billing.router import router as billing_router
from app.features.cycles.router import router as cycles_router
from app.features.documents.jobs import JOBS as DOCUMENTS_JOBS
from app.features.documents.router import router as documents_router
from app.features.home.router import router as home_router
from app.features.hormones.router import router as hormones_router
from app.features.intake.router import router as intake_router
from app.features.messages.router import router as messages_router
from app.features.notifications.jobs import JOBS as NOTIFICATIONS_JOBS
from app.features.notifications.router import router as notifications_router
from app.features.patients.router import router as patients_router
from app.features.privacy.jobs import JOBS as PRIVACY_JOBS
from app.features.privacy.router import router as privacy_router
from app.features.registration.jobs import JOBS as REGISTRATION_JOBS
from app.features.registration.router import router as registration_router
from app.features.support.router import router as support_router
from app.features.tasks.router import router as tasks_router
from app.features.updates.router import router as updates_router

ROUTERS = [
    accounts_router,
    registration_router,
    support_router,
    messages_router,
    intake_router,
    patients_router,
    appointments_router,
    documents_router,
    hormones_router,
    cycles_router,
    billing_router,
    updates_router,
    notifications_router,
    home_router,
    tasks_router,
    privacy_router,
]

JOBS = [
    *ACCOUNTS_JOBS,
    *APPOINTMENTS_JOBS,
    *BILLING_JOBS,
    *DOCUMENTS_JOBS,
    *NOTIFICATIONS_JOBS,
    *PRIVACY_JOBS,
    *REGISTRATION_JOBS,
]
