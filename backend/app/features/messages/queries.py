"""SQL expressions about unread messages. They take the reader's id as the parameter reader_id."""

from sqlalchemy import Uuid, and_, bindparam, func, select

from app.db.pagination import EPOCH
from app.features.messages.models import Message, ReadCursor, Thread

READER_ID = bindparam("reader_id", type_=Uuid)

# GREATEST ignores NULL. Row-level security would keep COALESCE out of the index condition.
READ_UNTIL = func.greatest(
    select(ReadCursor.read_until)
    .where(ReadCursor.patient_id == Thread.patient_id, ReadCursor.reader_id == READER_ID)
    .correlate(Thread)
    .scalar_subquery(),
    EPOCH,
)

# Only the other side's messages are unread: staff do not count each other's replies.
IS_UNREAD = and_(
    Message.patient_id == Thread.patient_id,
    Message.sent_at > READ_UNTIL,
    (Message.sender_id == Thread.patient_id) != (Thread.patient_id == READER_ID),
)

# Both correlate to Thread in the enclosing statement.
UNREAD_COUNT = select(func.count()).where(IS_UNREAD).correlate(Thread).scalar_subquery()
HAS_UNREAD = select(Message.id).where(IS_UNREAD).correlate(Thread).exists()
