"""Staff actions through the API. Each `prepare_…` adds a record and returns an action on it."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any

from app.features.appointments.models import AppointmentMode, AppointmentStatus
from app.features.billing.models import InvoiceStatus
from tests.appointments.factories import create_appointment, create_slot
from tests.billing.factories import create_invoice
from tests.documents.factories import upload_document
from tests.hormones.factories import build_result_body, create_result
from tests.intake.factories import create_open_edit_request, submit_intake
from tests.support.users import SignedInUser

REASON = {"reason": "Agreed by phone"}


@dataclass(frozen=True)
class StaffAction:
    actor: SignedInUser
    url: str
    link_type: str
    link_id: Any
    body: dict[str, Any] = field(default_factory=dict)
    method: str = "POST"

    async def send_request(self):
        (await self.actor.client.request(self.method, self.url, json=self.body)).raise_for_status()


async def prepare_appointment_action(scenario, path, body, method="POST", **fields):
    appointment = await create_appointment(
        scenario.context, scenario.patient, scenario.doctor, **fields
    )
    url = f"/appointments/{appointment.id}/{path}"
    return StaffAction(scenario.doctor, url, "appointment", appointment.id, body, method)


async def prepare_confirmation(scenario):
    start = scenario.clock.now + timedelta(hours=48)
    return await prepare_appointment_action(
        scenario,
        "confirm",
        {"start": start.isoformat()},
        hours_ahead=48,
        status=AppointmentStatus.REQUESTED,
        mode=AppointmentMode.IN_PERSON,
    )


async def prepare_move(scenario):
    slot = await create_slot(scenario.context, scenario.doctor)
    return await prepare_appointment_action(scenario, "reschedule", {"slotId": str(slot.id)})


async def prepare_cancellation(scenario):
    return await prepare_appointment_action(scenario, "cancel", REASON)


async def prepare_video_link(scenario):
    body = {"videoUrl": "https://video.example/room"}
    return await prepare_appointment_action(scenario, "video-url", body, "PUT")


async def prepare_outcome(scenario):
    body = {"status": "completed"}
    return await prepare_appointment_action(scenario, "outcome", body, "PUT", hours_ahead=-2)


async def prepare_new_result(scenario):
    body = build_result_body()
    url = f"/patients/{scenario.patient.id}/hormone-results"
    return StaffAction(scenario.doctor, url, "hormone_result", body["id"], body)


async def prepare_verification(scenario):
    result = await create_result(scenario.patient, scenario.patient)
    url = f"/hormone-results/{result['id']}/verify"
    return StaffAction(
        scenario.doctor, url, "hormone_result", result["id"], {"version": result["version"]}
    )


async def prepare_document_review(scenario):
    document = await upload_document(scenario.patient)
    url = f"/documents/{document['id']}/metadata"
    return StaffAction(scenario.doctor, url, "document", document["id"], method="GET")


async def prepare_invoice_issue(scenario):
    invoice = await create_invoice(
        scenario.context, scenario.patient.id, status=InvoiceStatus.DRAFT
    )
    return StaffAction(scenario.coordinator, f"/invoices/{invoice.id}/issue", "invoice", invoice.id)


async def prepare_overdue_invoice_void(scenario):
    due_date = scenario.clock.now.date() - timedelta(days=1)
    invoice = await create_invoice(scenario.context, scenario.patient.id, due_date=due_date)
    url = f"/invoices/{invoice.id}/void"
    return StaffAction(scenario.coordinator, url, "invoice", invoice.id, REASON)


async def prepare_intake_review(scenario):
    await submit_intake(scenario.patient)
    url = f"/patients/{scenario.patient.id}/intake/review"
    return StaffAction(scenario.doctor, url, "intake", scenario.patient.id)


async def prepare_intake_decision(scenario, decision):
    request_id = await create_open_edit_request(scenario.patient)
    url = f"/patients/{scenario.patient.id}/intake/edit-requests/{request_id}/{decision}"
    return StaffAction(scenario.coordinator, url, "intake", scenario.patient.id, REASON)


async def prepare_edit_approval(scenario):
    return await prepare_intake_decision(scenario, "approve")


async def prepare_edit_refusal(scenario):
    return await prepare_intake_decision(scenario, "decline")
