from tests.access.case import RouteCase, Scope, define_case
from tests.support.responses import get_json


async def create_sign_out_device_case(scenario):
    [device] = get_json(await scenario.patient.client.get("/me/devices"))
    path = {"sessionId": device["sessionId"]}
    return RouteCase(scenario.patient, path, scope=Scope.ACTOR)


CASES = {
    "list_devices": define_case("patient", Scope.ACTOR),
    "sign_out_device": create_sign_out_device_case,
    "list_access_history": define_case("patient", Scope.ACTOR),
    "get_latest_export": define_case("patient", Scope.ACTOR),
    "request_export": define_case("patient", Scope.ACTOR),
    "get_deletion": define_case("patient", Scope.ACTOR),
    "request_deletion": define_case("patient", Scope.ACTOR, json={"confirmation": "DELETE"}),
    "cancel_deletion": define_case("patient", Scope.ACTOR),
}
