from tests.access.case import RouteCase, define_case


async def create_handover_case(scenario):
    body = {"role": "doctor", "staffId": str(scenario.doctor.id)}
    return RouteCase(scenario.coordinator, request={"json": body})


CASES = {
    "get_patient_summary": define_case("doctor"),
    "hand_over_patient": create_handover_case,
    "discharge_patient": define_case("coordinator"),
    "reactivate_patient": define_case("coordinator"),
}
