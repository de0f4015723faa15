from tests.access.case import RouteCase, Scope, define_case
from tests.support.database import update_profile
from tests.updates.factories import post_update

POST = {"clientId": "a", "title": "Your plan", "body": "We will talk on Thursday."}
PUSH_TOKEN = {"platform": "ios", "token": "a"}


async def create_withdraw_case(scenario):
    post = await post_update(scenario.doctor, scenario.patient)
    return RouteCase(scenario.doctor, path={"updateId": post["id"]})


async def create_toggle_case(scenario):
    return RouteCase(
        scenario.patient,
        path={"category": "billing"},
        request={"json": {"isEnabled": False}},
        scope=Scope.NO_PATIENT_DATA,
    )


async def create_tasks_case(scenario):
    await update_profile(
        scenario.context, scenario.patient.id, deletion_requested_at=scenario.clock.now
    )
    return RouteCase(scenario.coordinator, scope=Scope.ACTOR)


CASES = {
    "list_updates": define_case("patient"),
    "create_post": define_case("doctor", json=POST),
    "mark_updates_read": define_case("patient", json={"updateIds": []}),
    "list_link_targets": define_case("coordinator"),
    "withdraw_post": create_withdraw_case,
    "register_push_token": define_case("patient", Scope.NO_PATIENT_DATA, json=PUSH_TOKEN),
    "get_notification_settings": define_case("patient", Scope.NO_PATIENT_DATA),
    "set_notification_category": create_toggle_case,
    "get_home": define_case("patient", Scope.ACTOR),
    "list_tasks": create_tasks_case,
    "count_tasks": define_case("doctor", Scope.NO_PATIENT_DATA),
}
