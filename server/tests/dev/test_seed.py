from datetime import timedelta
from decimal import Decimal

import pytest
import zxingcpp
from sqlalchemy import func, select

from dev.databases import create_temporary_database
from dev.seed.steps import seed_database_if_empty
from dev.seed.users import load_accounts
from dev.settings import create_dev_settings
from partrun.auth.schemas import SignInRequest
from partrun.auth.sign_in import sign_in_with_password
from partrun.catalog.models import Item
from partrun.core.models import get_current_time
from partrun.core.runtime import create_runtime
from partrun.dashboard.summary import get_dashboard
from partrun.demand.models import StockSuggestion
from partrun.notifications.models import Notification
from partrun.orders.enums import OrderStatus
from partrun.orders.models import Order, OrderEvent, OrderLine
from partrun.organization.models import User
from partrun.organization.sessions import USER_PROFILE_QUERY
from partrun.reports.overview import get_overview
from partrun.reports.overview_schemas import OverviewFilters
from partrun.reports.overview_scope import list_report_scopes
from partrun.stock.models import StockLevel, StockMovement
from partrun.stock.sourcing import attach_sources


@pytest.fixture(scope="module")
def runtime(tmp_path_factory):
    """Replace the empty test database with a seeded one."""
    with create_temporary_database("partrun_seed") as database_url:
        data_directory = tmp_path_factory.mktemp("seed")
        runtime = create_runtime(
            create_dev_settings(database_url, data_directory=data_directory, bcrypt_rounds=4)
        )
        seed_database_if_empty(runtime)
        yield runtime


def get_user(db_session, full_name):
    return db_session.scalars(USER_PROFILE_QUERY.where(User.full_name == full_name)).one()


def test_second_run_adds_no_rows(runtime, db_session):
    order_count = db_session.scalar(select(func.count(Order.id)))

    seed_database_if_empty(runtime)

    assert db_session.scalar(select(func.count(Order.id))) == order_count


@pytest.mark.parametrize("account", load_accounts()[:3], ids=lambda account: account.role)
def test_first_account_of_each_role_signs_in_to_top_level_unit(runtime, account):
    credentials = SignInRequest(email=account.email, password=account.password)

    session = sign_in_with_password(runtime, credentials, client_address="test")

    assert (session.user.role, session.user.business_unit.parent_id) == (account.role, None)


def test_on_hand_equals_sum_of_movements(db_session):
    movement_sum = select(func.coalesce(func.sum(StockMovement.qty_delta), 0)).where(
        StockMovement.item_id == StockLevel.item_id, StockMovement.store_id == StockLevel.store_id
    )

    mismatches = db_session.scalars(
        select(StockLevel).where(StockLevel.on_hand != movement_sum.scalar_subquery())
    )

    assert mismatches.all() == []


def test_reserved_equals_sum_of_line_reservations(db_session):
    reserved_qty = db_session.scalar(select(func.sum(StockLevel.reserved)))

    assert reserved_qty == db_session.scalar(select(func.sum(OrderLine.qty_reserved)))


@pytest.mark.parametrize("column", [OrderEvent.created_at, StockMovement.occurred_at], ids=str)
def test_history_is_in_the_past(db_session, column):
    assert db_session.scalar(select(func.max(column))) < get_current_time()


def test_first_technician_has_an_order_in_every_submitted_status(db_session):
    user = get_user(db_session, "Dana Ortiz")

    statuses = db_session.scalars(select(Order.status).where(Order.user_id == user.id))

    assert set(statuses) == set(OrderStatus) - {OrderStatus.DRAFT}


def test_approver_has_pending_approvals_and_low_stock(db_session):
    dashboard = get_dashboard(db_session, get_user(db_session, "Sam Keller"))

    assert (dashboard.pending_approval_count, dashboard.low_stock_count) == (3, 7)


def test_sample_filter_is_cheapest_at_home_store(db_session):
    items = db_session.scalars(select(Item).where(Item.sku == "FLT-20252-M13", Item.currency == "USD")).all()

    [item] = attach_sources(db_session, items, user=get_user(db_session, "Dana Ortiz"))

    assert (item.sources[0].stock.store.name, item.sources[0].stock.available_qty) == ("North Plant Crib", 24)
    assert (item.sources[0].po_unit_price, item.pack_price) == (Decimal("10.50"), Decimal("12.00"))


@pytest.mark.parametrize("column", [Item.image_url, Item.thumbnail_url], ids=str)
def test_image_urls_refer_to_files(runtime, db_session, column):
    urls = set(db_session.scalars(select(column).where(column.is_not(None))))

    served_urls = {f"/images/{path.name}" for path in (runtime.settings.data_directory / "images").iterdir()}
    assert len(urls) >= 25
    assert urls <= served_urls


def test_barcodes_have_valid_check_digits(db_session):
    barcodes = db_session.scalars(select(Item.barcode)).all()

    # The encoder appends the check digit to 12 digits.
    expected = [
        zxingcpp.create_barcode(barcode[:12], zxingcpp.BarcodeFormat.EAN13).text for barcode in barcodes
    ]
    assert barcodes == expected


def test_only_notifications_of_last_day_are_queued_or_unread(db_session):
    oldest_created_at = db_session.scalar(
        select(func.min(Notification.created_at)).where(
            Notification.unread | (Notification.status == "queued")
        )
    )

    assert get_current_time() - oldest_created_at < timedelta(hours=25)


def test_suggestions_both_prevent_stockouts_and_release_stock(db_session):
    suggestions = db_session.scalars(select(StockSuggestion)).all()

    assert any(suggestion.stockout_count < suggestion.current_stockout_count for suggestion in suggestions)
    assert any(suggestion.stock_value_change < 0 for suggestion in suggestions)


@pytest.mark.parametrize("figure_name", ["savings", "late_orders", "stock_value", "idle_stock"])
def test_report_figure_has_rows(db_session, figure_name):
    scopes = list_report_scopes(db_session, OverviewFilters(), user=get_user(db_session, "Sam Keller"))

    [overview] = get_overview(db_session, scopes).currencies

    assert getattr(overview, figure_name).row_count > 0
