from app.core.scheduler import Job

JOBS: list[Job] = []
