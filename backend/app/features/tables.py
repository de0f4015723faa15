"""Imports every table, so that `metadata` is complete."""

import app.db.rate_limits
import app.db.tombstones
import app.features.accounts.models
import app.features.appointments.models
import app.features.audit.models
import app.features.billing.models
import app.features.cycles.models
import app.features.documents.models
import app.features.hormones.models
import app.features.intake.models
import app.features.messages.models
import app.features.notifications.models
import app.features.privacy.models
import app.features.registration.models
import app.features.updates.models  # noqa: F401
from app.db.base import Base

metadata = Base.metadata
