from tests.access.case import RouteCase, define_case
from tests.cycles.factories import CYCLE_BODY, create_cycle


def define_cycle_case(**request):
    async def create_case(scenario):
        cycle = await create_cycle(scenario.doctor, scenario.patient)
        return RouteCase(scenario.doctor, {"cycleId": cycle["id"]}, request)

    return create_case


CASES = {
    "list_cycles": define_case("patient"),
    "save_cycle": define_cycle_case(json=CYCLE_BODY),
    "delete_cycle": define_cycle_case(),
}
