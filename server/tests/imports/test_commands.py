import os
from decimal import Decimal
from pathlib import Path

import pytest
from sqlalchemy import func, select

from partrun.catalog.models import Item
from partrun.imports import commands
from partrun.organization.models import Role
from partrun.stock.models import StockLevel
from tests.factories import create_store, create_user
from tests.imports.files import run_command, validate_path

SAMPLES_DIRECTORY = os.environ.get("PARTRUN_SAMPLES_DIRECTORY")
JPL_OPTIONS = [
    "--column",
    "sku=Project Ref Code",
    "--column",
    "packPrice=Price Each",
    "--column",
    "supplier=Site",
]
PARTLY_VALID_CSV = "SKU,Name,Price\nA,Filter,1\nB,Belt,free\n"


@pytest.fixture(autouse=True)
def command_runtime(monkeypatch, runtime, admin):
    monkeypatch.setattr(commands, "load_settings", lambda: runtime.settings)
    monkeypatch.setattr(commands, "create_runtime", lambda settings: runtime)


@pytest.fixture
def catalog_directory():
    if not SAMPLES_DIRECTORY:
        pytest.skip("PARTRUN_SAMPLES_DIRECTORY is not set")
    return Path(SAMPLES_DIRECTORY) / "catalogs"


def count_items(db_session):
    return db_session.scalar(select(func.count()).select_from(Item))


def test_dry_run_reports_without_writing(db_session, write_file):
    result = run_command("import", "items", write_file("SKU,Name,Price\nA,Filter,1\n"), "--dry-run")

    assert "created: 1" in result.stdout
    assert count_items(db_session) == 0


def test_ignored_columns_are_listed(write_file):
    result = run_command("import", "items", write_file("SKU,Name,Price,Shelf count\nA,Filter,1,4\n"))

    assert "Ignored columns (map them with --column): Shelf count" in result.stdout


def test_refused_row_fails_the_whole_import(db_session, write_file):
    result = run_command("import", "items", write_file(PARTLY_VALID_CSV))

    assert "Row 3: Unit price “free” is not a number." in result.stderr
    assert (result.exit_code, count_items(db_session)) == (1, 0)


def test_skip_refused_imports_the_other_rows(db_session, write_file):
    result = run_command("import", "items", write_file(PARTLY_VALID_CSV), "--skip-refused")

    assert (result.exit_code, count_items(db_session)) == (0, 1)


def test_store_option_selects_the_store(db_session, write_file, site):
    van = create_store(db_session, site, name="Van 7")

    run_command("import", "items", write_file("SKU,Name,Price,Qty\nA,Filter,1,4\n"), "--store", "van 7")

    assert db_session.scalars(select(StockLevel.store_id)).all() == [van.id]


def test_user_option_is_required_with_several_administrators(db_session, write_file, business_unit):
    create_user(db_session, business_unit, role=Role.ADMIN)

    result = run_command("import", "items", write_file("SKU,Name,Price\nA,Filter,1\n"))

    assert (result.exit_code, count_items(db_session)) == (2, 0)


@pytest.mark.parametrize(
    ("file_name", "expected_count"), [("atlas-parts-en.csv", 4), ("part-db-import.csv", 6)]
)
def test_sample_catalog_imports_without_options(db_session, catalog_directory, file_name, expected_count):
    run_command("import", "items", catalog_directory / file_name)

    assert count_items(db_session) == expected_count


def test_jpl_prices_are_per_pack(db_session, catalog_directory):
    run_command(
        "import", "items", catalog_directory / "jpl-rover-master-parts.csv", *JPL_OPTIONS, "--skip-refused"
    )

    item = db_session.scalars(select(Item).where(Item.sku == "B1")).one()
    assert (item.pack_size, item.pack_price, item.unit_price) == (100, Decimal("3.45"), Decimal("0.0345"))


def test_jpl_rows_are_refused_only_for_a_missing_sku_or_price(catalog_directory):
    result = validate_path(catalog_directory / "jpl-rover-master-parts.csv", *JPL_OPTIONS)

    refusals = [(error["cause"], error["field"]) for error in result["errors"]]
    assert refusals == [("missing_value", "sku")] * 5 + [("missing_value", "packPrice")] * 10
