from tests.access.case import RouteCase, define_case
from tests.hormones.factories import build_result_body, create_result


def define_result_case(role, **request):
    async def create_case(scenario):
        result = await create_result(scenario.patient, scenario.patient)
        return RouteCase(getattr(scenario, role), {"resultId": result["id"]}, request)

    return create_case


CASES = {
    "list_hormone_results": define_case("coordinator"),
    "create_hormone_result": define_case("doctor", json=build_result_body()),
    "get_hormone_result": define_result_case("doctor"),
    "edit_hormone_result": define_result_case("patient", json=build_result_body()),
    "delete_hormone_result": define_result_case("patient"),
    "verify_hormone_result": define_result_case("doctor", json={"version": 1}),
    "remove_hormone_result": define_result_case("doctor", json={"reason": "Duplicate"}),
}
