from uuid import uuid4

from tests.access.case import RouteCase, define_case
from tests.intake import factories


async def create_submit_case(scenario):
    await factories.save_answers(scenario.patient, factories.REQUIRED_ANSWERS)
    return RouteCase(scenario.patient)


async def create_review_case(scenario):
    await factories.submit_intake(scenario.patient)
    return RouteCase(scenario.doctor)


async def create_edit_request_case(scenario):
    await factories.submit_intake(scenario.patient)
    return RouteCase(scenario.patient, request={"json": {"reason": "A correction"}})


def define_decision_case(**request):
    async def create_case(scenario):
        request_id = await factories.create_open_edit_request(scenario.patient)
        return RouteCase(scenario.coordinator, {"editRequestId": request_id}, request)

    return create_case


def define_treatment_case(**request):
    async def create_case(scenario):
        treatment_id = uuid4()
        await factories.put_prior_treatment(scenario.patient, treatment_id)
        return RouteCase(scenario.patient, {"treatmentId": treatment_id}, request)

    return create_case


CASES = {
    "get_intake": define_case("doctor"),
    "save_intake_answers": define_case(
        "patient", json={"answers": factories.build_edits({"has_allergies": False})}
    ),
    "submit_intake": create_submit_case,
    "mark_intake_reviewed": create_review_case,
    "create_edit_request": create_edit_request_case,
    "approve_edit_request": define_decision_case(),
    "decline_edit_request": define_decision_case(json={"reason": "Tell your doctor instead"}),
    "list_prior_treatments": define_case("doctor"),
    "save_prior_treatment": define_treatment_case(json=factories.TREATMENT | {"year": 2023}),
    "delete_prior_treatment": define_treatment_case(),
}
