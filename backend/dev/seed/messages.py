"""Sample conversations."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from app.core.actor import Role
from app.db.transaction import Transaction
from app.features.messages.models import Message, MessageContent, Thread
from app.features.messages.sending import truncate_to_millisecond
from dev.seed.people import SampleClinic

PATIENT, DOCTOR, COORDINATOR = Role.PATIENT, Role.DOCTOR, Role.COORDINATOR

# Sender, age in hours, body.
Conversation = list[tuple[Role, float, str]]

MAIN_CONVERSATION: Conversation = [
    (COORDINATOR, 170, "Welcome, Priya. I look after your appointments, travel and invoices."),
    (PATIENT, 168, "Thank you. Can I have my blood tests done here in Mumbai?"),
    (DOCTOR, 165, "Yes. Ask for AMH and FSH, and add the report to Records when you have it."),
    (PATIENT, 5, "I have added my results from the lab in Mumbai."),
    (DOCTOR, 2, "Thank you, Priya. We will go through them together at your next appointment."),
    (COORDINATOR, 1.5, "Your video link is on the appointment."),
]
OTHER_CONVERSATIONS: dict[str, Conversation] = {
    "sophie": [(PATIENT, 1, "My day 3 blood test is booked for Tuesday. Should I fast?")],
    "joanna": [
        (PATIENT, 3.2, "Good morning."),
        (PATIENT, 3, "I need to move tomorrow’s scan, please. Is the afternoon possible?"),
    ],
    "ritika": [(PATIENT, 50, "My flights are booked."), (DOCTOR, 48, "See you at the clinic.")],
    "tom": [(COORDINATOR, 72, "Your receipt is in Billing.")],
    "mei": [(DOCTOR, 150, "Your plan is in Updates."), (PATIENT, 146, "Thank you both so much.")],
}
# Messages older than this have been read.
READ_AFTER_HOURS = 4


async def add_conversation(
    transaction: Transaction, clinic: SampleClinic, patient_id: UUID, conversation: Conversation
) -> None:
    thread = (await transaction.db.scalars(select(Thread).filter_by(patient_id=patient_id))).one()
    staff_by_role = {DOCTOR: clinic.doctor, COORDINATOR: clinic.coordinator}
    member_ids = [patient_id, clinic.doctor.id, clinic.coordinator.id]
    for role, age_hours, body in conversation:
        staff_member = staff_by_role.get(role)
        sender_id = staff_member.id if staff_member else patient_id
        sent_at = truncate_to_millisecond(transaction.now - timedelta(hours=age_hours))
        read_at = (sent_at + timedelta(minutes=20)).isoformat()
        reader_ids = set(member_ids) - {sender_id} if age_hours > READ_AFTER_HOURS else set()
        sender_name = staff_member.staff_name if staff_member else None
        transaction.db.add(
            Message(
                patient_id=patient_id,
                thread_id=thread.id,
                sender_id=sender_id,
                sender_role=role,
                client_id=str(uuid4()),
                content=MessageContent(body=body, sender_name=sender_name),
                sent_at=sent_at,
                read_by={str(reader_id): read_at for reader_id in reader_ids},
            )
        )
        thread.last_message_at = sent_at
        thread.needs_reply = role is PATIENT
        if role is PATIENT:
            thread.last_patient_message_at = sent_at
    read_until = transaction.now - timedelta(hours=READ_AFTER_HOURS)
    thread.read_until = {str(member_id): read_until.isoformat() for member_id in member_ids}


async def seed_messages(transaction: Transaction, clinic: SampleClinic) -> None:
    await add_conversation(transaction, clinic, clinic.patient_id, MAIN_CONVERSATION)
    for login, conversation in OTHER_CONVERSATIONS.items():
        await add_conversation(transaction, clinic, clinic.other_patient_ids[login], conversation)
