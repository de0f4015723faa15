from datetime import timedelta

from app.core.scheduler import Job
from app.features.notifications.delivery import deliver_notifications

JOBS = [Job(deliver_notifications, timedelta(seconds=5))]
