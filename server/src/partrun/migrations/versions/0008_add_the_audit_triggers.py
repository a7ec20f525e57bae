"""Add the audit triggers, the immutable email and the user search index."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

FOLD_TEXT_FUNCTION = r"""
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g'))
"""

REJECT_EMAIL_CHANGE_FUNCTION = """
CREATE FUNCTION reject_email_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE check_violation USING MESSAGE = 'users.email is immutable';
END $$
"""

FORMAT_AUDIT_VALUE_FUNCTION = """
CREATE FUNCTION format_audit_value(field text, value text) RETURNS text LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    IF starts_with(field, 'encrypted_') THEN
        RETURN NULL;
    ELSIF field IN ('punchout_url', 'order_url') THEN
        -- The userinfo, query and fragment of a URL can contain credentials.
        RETURN regexp_replace(value, '(?<=//)[^/]*@|[?#].*', '', 'g');
    ELSIF field IN ('business_unit_id', 'parent_id') THEN
        RETURN (SELECT name FROM business_units WHERE id = value::uuid);
    ELSIF field = 'supplier_id' THEN
        RETURN (SELECT name FROM suppliers WHERE id = value::uuid);
    END IF;
    RETURN value;
END $$
"""

# The trigger's arguments are the category and the audited columns.
RECORD_AUDIT_ENTRIES_FUNCTION = """
CREATE FUNCTION record_audit_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    entry audit_entries;
    old_row jsonb := to_jsonb(OLD);
    new_row jsonb := to_jsonb(NEW);
    column_name text;
BEGIN
    CASE TG_TABLE_NAME
    WHEN 'users' THEN
        SELECT 'user', NEW.id, NEW.full_name, NEW.business_unit_id
        INTO entry.entity_type, entry.entity_id, entry.entity_name, entry.business_unit_id;
    WHEN 'business_units' THEN
        SELECT 'business_unit', NEW.id, NEW.name, NEW.id
        INTO entry.entity_type, entry.entity_id, entry.entity_name, entry.business_unit_id;
    WHEN 'stores' THEN
        SELECT 'store', NEW.id, NEW.name, business_unit_id FROM sites WHERE id = NEW.site_id
        INTO entry.entity_type, entry.entity_id, entry.entity_name, entry.business_unit_id;
    WHEN 'items' THEN
        SELECT 'item', NEW.id, NEW.name || ' (' || NEW.sku || ')', NEW.owner_business_unit_id
        INTO entry.entity_type, entry.entity_id, entry.entity_name, entry.business_unit_id;
    WHEN 'suppliers' THEN
        SELECT 'supplier', NEW.id, NEW.name INTO entry.entity_type, entry.entity_id, entry.entity_name;
    WHEN 'stock_levels' THEN
        SELECT 'stock_level', items.id, items.name || ' (' || sku || ')', sites.business_unit_id, stores.name
        FROM items, stores JOIN sites ON sites.id = stores.site_id
        WHERE items.id = NEW.item_id AND stores.id = NEW.store_id
        INTO entry.entity_type, entry.entity_id, entry.entity_name, entry.business_unit_id, entry.store_name;
    END CASE;

    FOREACH column_name IN ARRAY TG_ARGV[1:] LOOP
        CONTINUE WHEN old_row ->> column_name IS NOT DISTINCT FROM new_row ->> column_name;
        INSERT INTO audit_entries (
            actor_id, business_unit_id, currency, category, entity_type, entity_id, entity_name, store_name,
            field, old_value, new_value
        ) VALUES (
            nullif(current_setting('partrun.actor_id', true), '')::uuid,
            entry.business_unit_id, new_row ->> 'currency', TG_ARGV[0],
            entry.entity_type, entry.entity_id, entry.entity_name, entry.store_name, column_name,
            format_audit_value(column_name, old_row ->> column_name),
            format_audit_value(column_name, new_row ->> column_name)
        );
    END LOOP;
    RETURN NULL;
END $$
"""

SUPPLIER_COLUMNS = [
    "name",
    "active",
    "order_email",
    "order_url",
    "punchout_protocol",
    "punchout_url",
    "buyer_domain",
    "buyer_identity",
    "supplier_domain",
    "supplier_identity",
    "encrypted_shared_secret",
    "encrypted_oci_login",
]


def upgrade() -> None:
    create_user_search_index()
    op.execute(REJECT_EMAIL_CHANGE_FUNCTION)
    op.execute(
        "CREATE TRIGGER reject_email_change BEFORE UPDATE OF email ON users"
        " FOR EACH ROW WHEN (OLD.email <> NEW.email) EXECUTE FUNCTION reject_email_change()"
    )

    create_audit_table()
    op.execute(FORMAT_AUDIT_VALUE_FUNCTION)
    op.execute(RECORD_AUDIT_ENTRIES_FUNCTION)
    create_update_trigger("users", "access", ["role", "active", "business_unit_id"])
    create_update_trigger("business_units", "access", ["active", "parent_id"])
    create_update_trigger("business_units", "limit", ["auto_approve_limit"])
    create_update_trigger("business_units", "stock_setting", ["service_level_percent"])
    create_update_trigger("stores", "stock_setting", ["self_service", "active"])
    create_update_trigger("items", "price", ["pack_price", "pack_size"])
    create_update_trigger("items", "supplier", ["supplier_id", "supplier_part_no"])
    create_update_trigger("suppliers", "supplier", SUPPLIER_COLUMNS)
    create_update_trigger(
        "stock_levels", "stock_setting", ["bin", "min", "max", "reorder_point", "lead_time_days"]
    )
    # An invitation grants a role. Users inserted without an actor have no entry.
    op.execute(
        "CREATE TRIGGER audit_initial_role AFTER INSERT ON users"
        " FOR EACH ROW WHEN (current_setting('partrun.actor_id', true) <> '')"
        " EXECUTE FUNCTION record_audit_entries(access, role)"
    )


def create_update_trigger(table: str, category: str, columns: list[str]) -> None:
    column_list = ", ".join(columns)
    is_changed = " OR ".join(f"OLD.{column} IS DISTINCT FROM NEW.{column}" for column in columns)
    op.execute(
        f"CREATE TRIGGER audit_{category} AFTER UPDATE OF {column_list} ON {table}"
        f" FOR EACH ROW WHEN ({is_changed}) EXECUTE FUNCTION record_audit_entries({category}, {column_list})"
    )


def create_user_search_index() -> None:
    op.execute(FOLD_TEXT_FUNCTION)
    search_text = sa.Computed("fold_text(full_name || ' ' || email || ' ' || employee_id)", persisted=True)
    op.add_column("users", sa.Column("search_text", sa.Text(), search_text, nullable=False))
    op.create_index(
        "ix_users_search_text",
        "users",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index("ix_users_full_name_id", "users", ["full_name", "id"])


def create_audit_table() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("users.id"), index=True),
        sa.Column("business_unit_id", sa.Uuid()),
        sa.Column("currency", sa.CHAR(3)),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("entity_type", sa.String(40), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("entity_name", sa.Text(), nullable=False),
        sa.Column("store_name", sa.Text()),
        sa.Column("field", sa.String(40), nullable=False),
        sa.Column("old_value", sa.Text()),
        sa.Column("new_value", sa.Text()),
        sa.Index(None, "created_at", "id"),
        sa.Index(None, "category", "created_at", "id"),
        sa.Index(None, "business_unit_id", "created_at", "id"),
    )
