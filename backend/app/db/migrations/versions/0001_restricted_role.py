"""Create the restricted role that requests run as."""

from alembic import op

revision = "0001"
down_revision = None

# Roles belong to the cluster, so another database may have created this one, even concurrently.
IGNORE_DUPLICATE = "EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL"


def upgrade() -> None:
    op.execute(f"DO $$ BEGIN CREATE ROLE anara_app NOLOGIN; {IGNORE_DUPLICATE}; END $$")
    op.execute(f"DO $$ BEGIN GRANT anara_app TO CURRENT_USER; {IGNORE_DUPLICATE}; END $$")
    op.execute("""
        DO $$ BEGIN
            EXECUTE format('REVOKE CONNECT ON DATABASE %I FROM PUBLIC', current_database());
        END $$
    """)
    op.execute("""
        ALTER DEFAULT PRIVILEGES IN SCHEMA public
        GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO anara_app
    """)
    # After a transaction ends, its local setting reads as an empty string.
    op.execute("""
        CREATE FUNCTION get_actor_id() RETURNS uuid LANGUAGE sql STABLE
        RETURN nullif(current_setting('app.actor_id', true), '')::uuid
    """)
