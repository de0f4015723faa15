from datetime import timedelta

from app.core.scheduler import Job
from app.features.billing.reconciliation import reconcile_payments

JOBS = [Job(reconcile_payments, timedelta(seconds=15))]
