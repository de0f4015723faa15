from datetime import timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.intake.factories import build_edits, get_intake, send_edits
from tests.support.clock import START_TIME

VALUES_BY_QUESTION = {
    "preferred_name": ["Pat", "Sam", None],
    "has_allergies": [True, False, None],
    "conception_attempt_months": [0, 12, None],
    "care_goals": [["Surrogacy"], ["Donor treatment", "Surrogacy"], None],
}


@st.composite
def generate_edit(draw):
    question_id = draw(st.sampled_from(sorted(VALUES_BY_QUESTION)))
    value = draw(st.sampled_from(VALUES_BY_QUESTION[question_id]))
    # The narrow range makes equal timestamps common.
    updated_at = START_TIME - timedelta(milliseconds=draw(st.integers(0, 2)))
    return build_edits({question_id: value}, updated_at)[0]


@st.composite
def generate_deliveries(draw):
    """Return two orders of the same (device index, edit) pairs. The second has duplicates."""
    sends = draw(st.lists(st.tuples(st.integers(0, 1), generate_edit()), min_size=2, max_size=8))
    duplicates = draw(st.lists(st.sampled_from(sends), max_size=4))
    return sends, draw(st.permutations(sends + duplicates))


# Each example creates its own patients, so sharing the fixtures is safe.
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(deliveries=generate_deliveries())
async def test_edits_from_two_devices_converge_in_any_order(create_patient, sign_in, deliveries):
    results = []
    for sends in deliveries:
        patient = await create_patient()
        devices = [patient, await sign_in(patient.id)]
        for device_index, edit in sends:
            (await send_edits(devices[device_index], [edit])).raise_for_status()
        results.append((await get_intake(patient))["answers"])

    assert results[0] == results[1]
    assert results[0].keys() == {edit["questionId"] for _, edit in deliveries[0]}
