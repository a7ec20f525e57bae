from datetime import timedelta

import pytest

from partrun.core.models import get_current_time
from partrun.demand.tasks import run_nightly_forecasts
from partrun.organization.models import Role
from tests.factories import create_business_unit, create_item, create_stock_level, create_user
from tests.history_factories import build_line, create_past_order, create_past_receipt

STEADY_USAGE = [4] * 8


@pytest.fixture
def suggested_level(runtime, level, record_weekly_usage):
    record_weekly_usage(level, STEADY_USAGE)
    run_nightly_forecasts(runtime)
    return level


def list_suggestions(client, store):
    return client.get(f"/stores/{store.id}/suggestions").json()["items"]


def accept_suggestions(client, store, suggestions):
    accepted = [{**suggestion, "itemId": suggestion["item"]["id"]} for suggestion in suggestions]
    return client.post(f"/stores/{store.id}/suggestions/accept", json={"suggestions": accepted})


def test_nightly_job_stores_forecast(db_session, suggested_level):
    db_session.refresh(suggested_level)

    assert suggested_level.weekly_forecast == 4.08


def test_nightly_job_changes_no_setting(db_session, suggested_level):
    db_session.refresh(suggested_level)

    assert (suggested_level.reorder_point, suggested_level.max) == (1, 3)


def test_nightly_job_runs_once_per_date(runtime, db_session, level, record_weekly_usage):
    run_nightly_forecasts(runtime)
    record_weekly_usage(level, STEADY_USAGE)

    run_nightly_forecasts(runtime)

    db_session.refresh(level)
    assert level.weekly_forecast is None


def test_short_history_gets_no_forecast_or_suggestion(runtime, approver_client, level, record_weekly_usage):
    record_weekly_usage(level, [4] * 7)

    run_nightly_forecasts(runtime)

    usage = approver_client.get(f"/stores/{level.store_id}/items/{level.item_id}/usage").json()
    assert (usage["weeklyForecast"], usage["daysLeft"], usage["suggestion"]) == (None, None, None)


@pytest.mark.usefixtures("suggested_level")
def test_suggestion_has_replay_evidence(approver_client, store):
    [suggestion] = list_suggestions(approver_client, store)

    assert (suggestion["reorderPoint"], suggestion["max"]) == (13, 29)
    assert (suggestion["currentStockoutCount"], suggestion["stockoutCount"]) == (8, 0)
    # Over 56 days, the suggested policy holds 1,048 unit-days and the current one 72, at 10.00 a unit.
    assert suggestion["stockValueChange"] == "174.29"


@pytest.mark.parametrize(
    ("delivery_days", "expected"), [([10, 12, 40], (12, "measured")), ([10, 12], (7, "configured"))]
)
def test_lead_time_is_measured_from_three_orders(
    runtime, db_session, approver_client, technician, level, record_weekly_usage, delivery_days, expected
):
    record_weekly_usage(level, STEADY_USAGE)
    approved_at = get_current_time() - timedelta(days=60)
    for days in delivery_days:
        order = create_past_order(db_session, technician, [build_line(level.item)], approved_at=approved_at)
        create_past_receipt(db_session, order.lines[0], received_at=approved_at + timedelta(days=days))

    run_nightly_forecasts(runtime)

    [suggestion] = list_suggestions(approver_client, level.store)
    assert (suggestion["leadTimeDays"], suggestion["leadTimeSource"]) == expected


def test_lower_service_level_lowers_reorder_point(
    runtime, approver_client, business_unit, level, record_weekly_usage
):
    business_unit.service_level_percent = 50
    record_weekly_usage(level, STEADY_USAGE)

    run_nightly_forecasts(runtime)

    assert list_suggestions(approver_client, level.store)[0]["reorderPoint"] == 7


def test_accept_applies_several_suggestions(
    runtime, db_session, approver_client, business_unit, store, level, record_weekly_usage
):
    unconfigured_level = create_stock_level(db_session, create_item(db_session, business_unit), store)
    record_weekly_usage(level, STEADY_USAGE)
    record_weekly_usage(unconfigured_level, STEADY_USAGE)
    run_nightly_forecasts(runtime)

    accept_suggestions(approver_client, store, list_suggestions(approver_client, store))

    db_session.expire_all()
    assert (level.reorder_point, level.max) == (13, 29)
    assert (unconfigured_level.reorder_point, unconfigured_level.max) == (13, 29)
    assert list_suggestions(approver_client, store) == []


@pytest.mark.usefixtures("suggested_level")
def test_repeated_accept_succeeds(approver_client, store):
    suggestions = list_suggestions(approver_client, store)
    accept_suggestions(approver_client, store, suggestions)

    assert accept_suggestions(approver_client, store, suggestions).status_code == 204


def test_accept_is_refused_after_settings_change(db_session, approver_client, store, suggested_level):
    suggestions = list_suggestions(approver_client, store)
    suggested_level.max = 50
    db_session.commit()

    response = accept_suggestions(approver_client, store, suggestions)

    db_session.refresh(suggested_level)
    assert (response.json()["code"], suggested_level.max) == ("suggestion_changed", 50)


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(1, 0), (91, 1)])
def test_dismissal_lasts_ninety_days(
    runtime, time_machine, create_client, approver, store, suggested_level, elapsed_days, expected_count
):
    body = {"itemIds": [str(suggested_level.item_id)]}
    create_client(approver).post(f"/stores/{store.id}/suggestions/dismiss", json=body)

    time_machine.shift(timedelta(days=elapsed_days))
    run_nightly_forecasts(runtime)

    assert len(list_suggestions(create_client(approver), store)) == expected_count


def test_expired_dismissal_does_not_restore_stale_suggestion(
    time_machine, create_client, approver, store, suggested_level
):
    body = {"itemIds": [str(suggested_level.item_id)]}
    create_client(approver).post(f"/stores/{store.id}/suggestions/dismiss", json=body)

    time_machine.shift(timedelta(days=91))

    assert list_suggestions(create_client(approver), store) == []


def test_only_approver_sees_suggestion_with_usage(technician_client, approver_client, suggested_level):
    path = f"/stores/{suggested_level.store_id}/items/{suggested_level.item_id}/usage"

    assert technician_client.get(path).json()["suggestion"] is None
    assert approver_client.get(path).json()["suggestion"]["max"] == 29


@pytest.mark.usefixtures("suggested_level")
def test_technician_cannot_accept(technician_client, approver_client, store):
    response = accept_suggestions(technician_client, store, list_suggestions(approver_client, store))

    assert response.status_code == 403


@pytest.mark.usefixtures("suggested_level")
def test_approver_of_other_business_unit_cannot_accept(create_client, db_session, approver_client, store):
    other_approver = create_user(db_session, create_business_unit(db_session), role=Role.APPROVER)

    response = accept_suggestions(
        create_client(other_approver), store, list_suggestions(approver_client, store)
    )

    assert response.status_code == 404
