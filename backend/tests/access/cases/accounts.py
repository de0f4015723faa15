from tests.access.case import RouteCase, Scope, define_case

PUBLIC_OPERATIONS = {
    "check_health",
    "check_readiness",
    "get_clinic",
    "register_patient",
    "request_code",
    "verify_code",
}


async def create_invitation_case(scenario):
    body = {"email": "new@example.com", "fullName": "New", "doctorId": str(scenario.doctor.id)}
    return RouteCase(scenario.coordinator, request={"json": body}, scope=Scope.NO_PATIENT_DATA)


CASES = {
    "invite_patient": create_invitation_case,
    "sign_out": define_case("patient", Scope.NO_PATIENT_DATA),
    "get_current_user": define_case("patient", Scope.ACTOR),
    "update_profile": define_case("patient", Scope.ACTOR, json={"country": "GB"}),
    "check_patient_access": define_case("doctor", Scope.NO_PATIENT_DATA, json={"patientIds": []}),
    "get_patient": define_case("doctor"),
    "list_staff": define_case("coordinator", Scope.NO_PATIENT_DATA),
}
