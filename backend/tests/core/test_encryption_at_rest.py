import anyio

from dev.seed import seed_database

SEEDED_TEXT = ["Priya", "Marsh", "anara.example", "Mumbai", "1990-04-12"]


async def test_database_dump_contains_no_seeded_text(context, database_url):
    await seed_database(context)

    dump = (await anyio.run_process(["pg_dump", database_url])).stdout.decode()

    assert "COPY public.message" in dump
    # pg_dump writes bytea columns in hexadecimal.
    assert [text for text in SEEDED_TEXT if text in dump or text.encode().hex() in dump] == []
