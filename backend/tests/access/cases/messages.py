from tests.access.case import Scope, define_case

POSITION = {"sentAt": "2027-01-11T09:00:00Z"}

CASES = {
    "get_thread": define_case("patient"),
    "list_messages": define_case("doctor"),
    "send_message": define_case("patient", json={"clientId": "a", "body": "Hello"}),
    "mark_messages_read": define_case("doctor", json=POSITION),
    "resolve_thread": define_case("coordinator", json=POSITION),
    "search_inbox": define_case("doctor", Scope.ACTOR, json={}),
    "count_inbox_threads": define_case("doctor", Scope.NO_PATIENT_DATA),
}
