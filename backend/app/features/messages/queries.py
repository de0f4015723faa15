"""SQL expressions about unread messages. They take the reader's id as the parameter reader_id."""

from sqlalchemy import DateTime, Text, Uuid, and_, bindparam, cast, func, select

from app.db.pagination import EPOCH
from app.features.messages.models import Message, Thread

READER_ID = bindparam("reader_id", type_=Uuid)

# GREATEST ignores the NULL of a reader who has read nothing.
READ_UNTIL = func.greatest(
    cast(Thread.read_until[cast(READER_ID, Text)].astext, DateTime(timezone=True)), EPOCH
)

# Only the other side's messages are unread: staff do not count each other's replies.
IS_UNREAD = and_(
    Message.patient_id == Thread.patient_id,
    # Without the subquery, row-level security keeps this out of the index condition.
    Message.sent_at > select(READ_UNTIL).correlate(Thread).scalar_subquery(),
    (Message.sender_id == Thread.patient_id) != (Thread.patient_id == READER_ID),
)

# It correlates to Thread in the enclosing statement.
UNREAD_COUNT = select(func.count()).where(IS_UNREAD).correlate(Thread).scalar_subquery()
HAS_UNREAD_FOR_STAFF = (Thread.last_patient_message_at > READ_UNTIL).is_(True)
