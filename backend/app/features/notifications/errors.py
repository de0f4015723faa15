class PushError(Exception):
    """APNs or FCM did not accept a message. The text holds no token or credential."""


class InvalidDeviceTokenError(PushError):
    """The service accepted the credentials, and reports that the device token is not valid."""
