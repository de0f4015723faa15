"""The values of `code` in an error response. The app maps each to user-facing text."""

from enum import StrEnum


class ErrorCode(StrEnum):
    INTERNAL_ERROR = "internal_error"
    INVALID_REQUEST = "invalid_request"
    NO_ACCESS = "no_access"
    NOT_FOUND = "not_found"
    RATE_LIMITED = "rate_limited"
    RECORD_DELETED = "record_deleted"
    REQUEST_TOO_LARGE = "request_too_large"
    SERVICE_UNAVAILABLE = "service_unavailable"
    UNAUTHENTICATED = "unauthenticated"
    DATE_IN_FUTURE = "date_in_future"

    # Accounts and registration
    ACCOUNT_DEACTIVATED = "account_deactivated"
    CODE_EXPIRED = "code_expired"
    EMAIL_IN_USE = "email_in_use"
    INVALID_CODE = "invalid_code"
    INVALID_STAFF_MEMBER = "invalid_staff_member"
    MAIL_UNAVAILABLE = "mail_unavailable"
    REGISTRATION_EXPIRED = "registration_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    UNDER_AGE = "under_age"

    # Messages
    INVALID_ATTACHMENT = "invalid_attachment"

    # Intake
    EDIT_REQUEST_CLOSED = "edit_request_closed"
    EDIT_REQUEST_OPEN = "edit_request_open"
    INTAKE_INCOMPLETE = "intake_incomplete"
    INTAKE_NOT_SUBMITTED = "intake_not_submitted"
    INTAKE_SUBMITTED = "intake_submitted"
    INVALID_ANSWER = "invalid_answer"
    UNKNOWN_QUESTION = "unknown_question"

    # Appointments
    APPOINTMENT_CHANGED = "appointment_changed"
    APPOINTMENT_LIMIT_REACHED = "appointment_limit_reached"
    APPOINTMENT_NOT_STARTED = "appointment_not_started"
    CHANGE_WINDOW_CLOSED = "change_window_closed"
    DELETION_PENDING = "deletion_pending"
    NO_DOCTOR_ASSIGNED = "no_doctor_assigned"
    NONEXISTENT_TIME = "nonexistent_time"
    PATIENT_DISCHARGED = "patient_discharged"
    SLOT_BOOKED = "slot_booked"
    SLOT_IN_PAST = "slot_in_past"
    SLOT_OVERLAP = "slot_overlap"
    SLOT_TAKEN = "slot_taken"
    SLOT_TOO_SOON = "slot_too_soon"

    # Documents and hormone results
    DOCUMENT_NOT_STORED = "document_not_stored"
    FILE_DAMAGED = "file_damaged"
    FILE_EMPTY = "file_empty"
    FILE_TOO_LARGE = "file_too_large"
    NOT_UPLOADER = "not_uploader"
    PASSWORD_REQUIRED = "password_required"
    RENDER_LIMIT_EXCEEDED = "render_limit_exceeded"
    RESULT_CHANGED = "result_changed"
    RESULT_VERIFIED = "result_verified"
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"

    # Billing
    DUE_DATE_PASSED = "due_date_passed"
    INVALID_SIGNATURE = "invalid_signature"
    INVOICE_NOT_EDITABLE = "invoice_not_editable"
    INVOICE_NOT_PAYABLE = "invoice_not_payable"
    INVOICE_NOT_VOIDABLE = "invoice_not_voidable"
    PAYMENT_NOT_CONFIGURED = "payment_not_configured"
    PAYMENT_UNAVAILABLE = "payment_unavailable"

    # Updates
    INVALID_LINK = "invalid_link"
    NOT_AUTHOR = "not_author"

    # Privacy
    EXPORT_EXPIRED = "export_expired"
