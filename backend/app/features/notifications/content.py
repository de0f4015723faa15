"""What a notification says. Lock screens and inboxes are not private, so the text is fixed."""

from dataclasses import dataclass

from app.core.settings import ClinicSettings
from app.features.notifications.models import Notification, NotificationCategory

PUSH_TITLE = "Anara"
REMINDER_TEXT = "You have an appointment coming up"
TEXT_BY_CATEGORY = {
    NotificationCategory.MESSAGES: "You have a new message",
    NotificationCategory.APPOINTMENTS: "You have an appointment update",
    NotificationCategory.UPDATES: "You have a new update",
    NotificationCategory.BILLING: "You have a billing update",
}
EMAIL_BODY = """{text}.

To keep them private, the details are only in the Anara app. Open it on your phone:
anara://{link_type}/{link_id}

If you cannot open the app, call us on {phone}.
You can turn these emails off in the app, under Settings, then Notifications.
"""


@dataclass(frozen=True)
class PushMessage:
    title: str
    text: str
    data: dict[str, str]
    collapse_id: str
    """A later message with the same value replaces this one on the phone."""


def get_notification_text(notification: Notification) -> str:
    return REMINDER_TEXT if notification.is_reminder else TEXT_BY_CATEGORY[notification.category]


def create_push_message(notification: Notification) -> PushMessage:
    return PushMessage(
        title=PUSH_TITLE,
        text=get_notification_text(notification),
        data={
            "type": notification.link_type,
            "id": str(notification.link_id),
            "recipientId": str(notification.recipient_id),
        },
        collapse_id=str(notification.link_id),
    )


def create_email_body(notification: Notification, clinic: ClinicSettings) -> str:
    return EMAIL_BODY.format(
        text=get_notification_text(notification),
        link_type=notification.link_type,
        link_id=notification.link_id,
        phone=clinic.phone,
    )
