"""The test cards. Any other number is declined."""

from dataclasses import dataclass


@dataclass(frozen=True)
class CardOutcome:
    status: str
    error_code: str | None = None
    error_message: str | None = None


def define_decline(reason: str) -> CardOutcome:
    return CardOutcome("failed", "DC_08", f"Payment declined: {reason}")


SUCCESS = CardOutcome("succeeded")
AUTHENTICATION_FAILURE = define_decline("Your bank could not confirm the payment")
UNSUPPORTED_CARD = CardOutcome("failed", "DC_04", "This card is not supported")

OUTCOME_BY_CARD_NUMBER = {
    "4242424242424242": SUCCESS,
    "4111111111111111": SUCCESS,
    "5555555555554444": SUCCESS,
    "378282246310005": SUCCESS,
    "4000000000000002": define_decline("Card declined"),
    "5105105105105100": define_decline("Card declined"),
    "4000000000009987": define_decline("Lost card"),
    "4000000000009979": define_decline("Stolen card"),
    "4000000000009995": define_decline("Not enough funds"),
    "4000003800000446": CardOutcome("requires_customer_action"),
    # The acquirer times out, and the next forced retrieval finds that the charge succeeded.
    "4000000000000119": CardOutcome("processing", "TIMEOUT", "The acquirer did not respond"),
}
NETWORK_BY_FIRST_DIGIT = {"3": "AmericanExpress", "4": "Visa", "5": "Mastercard"}
