from datetime import timedelta

from app.core.scheduler import Job
from app.features.privacy.deletion_warnings import send_deletion_warnings
from app.features.privacy.export_files import build_pending_exports, delete_expired_exports
from app.features.privacy.purge import purge_due_patients

JOBS = [
    Job(build_pending_exports, timedelta(seconds=5)),
    Job(delete_expired_exports, timedelta(minutes=10)),
    Job(send_deletion_warnings, timedelta(minutes=5)),
    Job(purge_due_patients, timedelta(minutes=10)),
]
