import pytest

from tests.access.case import Scenario
from tests.updates import actions
from tests.updates.factories import list_feed


@pytest.mark.parametrize(
    "prepare_action",
    [
        actions.prepare_confirmation,
        actions.prepare_move,
        actions.prepare_cancellation,
        actions.prepare_new_result,
        actions.prepare_verification,
        actions.prepare_invoice_issue,
        actions.prepare_edit_approval,
        actions.prepare_edit_refusal,
    ],
)
async def test_event_adds_an_entry_that_links_to_its_item(
    prepare_action, context, clock, patient, doctor, coordinator
):
    action = await prepare_action(Scenario(context, clock, patient, doctor, coordinator))

    await action.send_request()

    expected_link = {"type": action.link_type, "id": str(action.link_id)}
    assert [update["link"] for update in await list_feed(patient)] == [expected_link]
