import pytest

from tests.messages.factories import send_message
from tests.support.database import list_audit_entries
from tests.support.responses import get_json


async def search_inbox(staff_member, **search):
    return get_json(await staff_member.client.post("/inbox/search", json=search))


async def list_names(staff_member, **search):
    return [row["fullName"] for row in (await search_inbox(staff_member, **search))["items"]]


@pytest.fixture
async def three_threads(create_patient, doctor, clock):
    await create_patient("Silent")
    unread = await create_patient("Unread")
    answered = await create_patient("Recent")
    await send_message(unread, unread)
    clock.advance(minutes=1)
    await send_message(doctor, answered)


async def test_inbox_lists_unread_first_then_by_latest_message(three_threads, doctor):
    assert await list_names(doctor) == ["Unread", "Recent", "Silent"]


async def test_cursor_continues_inbox(three_threads, doctor):
    first_page = await search_inbox(doctor, limit=1)

    assert await list_names(doctor, cursor=first_page["nextCursor"]) == ["Recent", "Silent"]


async def test_needs_reply_filter_keeps_threads_where_patient_wrote_last(three_threads, doctor):
    assert await list_names(doctor, needsReply=True) == ["Unread"]


async def test_counts_cover_assigned_threads(three_threads, doctor):
    counts = get_json(await doctor.client.get("/inbox/counts"))

    assert counts == {"unreadThreadCount": 1, "needsReplyCount": 1}


@pytest.mark.parametrize(
    ("full_name", "term"),
    [
        ("Zoë Álvarez", "ZOE alv"),
        ("Zoe Alvarez", "álvarez zoë"),
        ("Erin O’Neill", "o'neill"),
        ("Łucja Søren", "lucja soren"),
        ("प्रिया नायर", "प्रिया"),
    ],
)
async def test_search_ignores_case_accents_and_word_order(
    create_patient, patient, doctor, full_name, term
):
    await create_patient(full_name)

    assert await list_names(doctor, term=term) == [full_name]


async def test_search_finds_no_unassigned_patient(patient, other_doctor):
    assert await list_names(other_doctor, term="Priya") == []


async def test_search_audits_only_patients_shown(context, patient, other_patient, doctor):
    await search_inbox(doctor, term="Priya")

    assert await list_audit_entries(context, other_patient.id, actor_id=doctor.id) == []
