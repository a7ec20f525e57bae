from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from partrun.catalog.models import Item
from partrun.core.models import get_current_time
from partrun.imports import pipeline, tasks
from partrun.imports.importers.items import ItemImporter
from partrun.imports.jobs import get_upload_path
from partrun.imports.models import ImportJob
from partrun.organization.models import Role
from tests.factories import create_business_unit, create_item, create_user
from tests.imports.files import create_workbook

VALID_CSV = "SKU,Name,Price\nA,Filter,1\nB,Belt,2\n"
PARTLY_VALID_CSV = "SKU,Name,Price\nA,Filter,1\nB,Belt,free\n"


def list_skus(db_session):
    return db_session.scalars(select(Item.sku).order_by(Item.sku)).all()


def test_upload_suggests_a_mapping(import_client):
    job = import_client.upload_file("Notes,Prix,Référence\nx,1,A\n")

    assert job["mapping"] == {"unitPrice": 1, "sku": 2}


def test_upload_returns_sample_values(import_client):
    columns = import_client.upload_file(VALID_CSV)["layout"]["columns"]

    assert columns[1] == {"index": 1, "header": "Name", "sampleValues": ["Filter", "Belt"]}


def test_selecting_a_sheet_matches_its_columns(import_client):
    job = import_client.upload_file(
        create_workbook(Old=[["SKU", "Name"], ["A", "a"]], New=[["Name", "SKU"], ["b", "B"]])
    )

    response = import_client.client.put(f"/admin/imports/{job['id']}/sheet", json={"sheetName": "New"})

    assert response.json()["mapping"] == {"name": 0, "sku": 1}


def test_corrected_mapping_is_used(import_client, db_session):
    job = import_client.upload_file("X,Y,Z\nFilter,F-1,2\n")

    import_client.run_step(job, "preview", mapping={"name": 0, "sku": 1, "unitPrice": 2})
    import_client.run_step(job, "confirm")

    assert list_skus(db_session) == ["F-1"]


def test_mapping_requires_the_key_column(import_client):
    assert import_client.preview_file("Name,Price\nFilter,1\n")["code"] == "import_column_missing"


def test_quantities_require_a_store(import_client):
    assert import_client.preview_file("SKU,Name,Price,Qty\nA,Filter,1,4\n")["code"] == "import_store_required"


def test_preview_counts_each_action(import_client, db_session, business_unit):
    create_item(db_session, business_unit, sku="A", name="Filter", pack_price="1")
    create_item(db_session, business_unit, sku="B", name="Belt", pack_price="1")

    job = import_client.preview_file(f"{VALID_CSV}C,Fuse,3\nD,Lamp,free\n")

    assert job["counts"] == {"created": 1, "updated": 1, "unchanged": 1, "refused": 1, "newSuppliers": 0}


def test_preview_shows_old_and_new_values(import_client, db_session, business_unit):
    create_item(db_session, business_unit, sku="A", name="Filter")

    [row] = import_client.list_rows(import_client.preview_file("SKU,Name\nA,Air filter\n"))

    assert row["changes"] == [{"field": "name", "oldValue": "Filter", "newValue": "Air filter"}]


def test_preview_writes_nothing(import_client, db_session):
    import_client.preview_file(VALID_CSV)

    assert list_skus(db_session) == []


def test_confirmation_requires_a_preview(import_client):
    assert (
        import_client.run_step(import_client.upload_file(VALID_CSV), "confirm")["code"]
        == "import_status_conflict"
    )


def test_refused_rows_block_confirmation(import_client):
    job = import_client.preview_file(PARTLY_VALID_CSV)

    assert import_client.run_step(job, "confirm")["code"] == "import_has_refused_rows"


def test_refused_rows_are_skipped_on_request(import_client, db_session):
    import_client.run_step(import_client.preview_file(PARTLY_VALID_CSV), "confirm", skipRefusedRows=True)

    assert list_skus(db_session) == ["A"]


def test_repeated_confirmation_returns_the_first_result(import_client):
    job = import_client.import_file(VALID_CSV)

    assert import_client.run_step(job, "confirm") == job


def test_refused_rows_download_has_the_cause_and_the_original_cells(import_client):
    job = import_client.preview_file(PARTLY_VALID_CSV)

    response = import_client.client.get(f"/admin/imports/{job['id']}/refused-rows")

    assert response.content.decode("utf-8-sig").splitlines() == [
        "Row,Problem,SKU,Name,Price",
        "3,Unit price “free” is not a number.,B,Belt,free",
    ]


def test_failure_after_the_last_batch_writes_nothing(import_client, db_session, monkeypatch):
    def raise_error(importer):
        raise RuntimeError("Injected failure")

    monkeypatch.setattr(ItemImporter, "finish_writing", raise_error)

    job = import_client.run_step(import_client.preview_file(VALID_CSV), "confirm")

    assert (job["status"], job["error"]["code"]) == ("failed", "import_failed")
    assert list_skus(db_session) == []


def test_row_refused_only_after_the_preview_fails_the_import(import_client, db_session):
    job = import_client.preview_file(VALID_CSV)
    create_item(db_session, create_business_unit(db_session), sku="B")

    job = import_client.run_step(job, "confirm", skipRefusedRows=True)

    assert job["error"]["code"] == "import_preview_outdated"


@pytest.mark.committed
def test_progress_is_visible_before_the_rows_are(import_client, runtime, monkeypatch):
    snapshots = []
    write_batch = ItemImporter.write_batch

    def write_and_observe_batch(importer):
        write_batch(importer)
        with runtime.session_factory() as db_session:
            snapshots.append(
                (db_session.scalar(select(ImportJob.processed_row_count)), list_skus(db_session))
            )

    monkeypatch.setattr(pipeline, "BATCH_SIZE", 1)
    monkeypatch.setattr(ItemImporter, "write_batch", write_and_observe_batch)

    import_client.import_file(VALID_CSV)

    assert snapshots == [(0, []), (1, [])]


def test_job_with_a_lost_message_is_enqueued_again(import_client, runtime, monkeypatch):
    job = import_client.upload_file(VALID_CSV)
    import_client.client.post(f"/admin/imports/{job['id']}/preview", json={"mapping": job["mapping"]})
    enqueued_ids = []
    monkeypatch.setattr(
        tasks, "enqueue_task", lambda db_session, task, import_id: enqueued_ids.append(import_id)
    )

    tasks.resume_imports(runtime)

    assert enqueued_ids == [UUID(job["id"])]


def test_expired_upload_is_deleted(import_client, runtime):
    job = import_client.upload_file(VALID_CSV)

    with time_machine.travel(get_current_time() + timedelta(days=8)):
        tasks.delete_expired_imports(runtime)

    assert not get_upload_path(runtime.settings, job["id"]).exists()


def test_import_is_hidden_from_other_administrators(import_client, create_client, db_session, business_unit):
    job = import_client.upload_file(VALID_CSV)
    other_client = create_client(create_user(db_session, business_unit, role=Role.ADMIN))

    assert other_client.get(f"/admin/imports/{job['id']}").status_code == 404


def test_percent_encoded_file_name_is_decoded(admin_client):
    files = {"file": ("Pi%C3%A8ces%202027.csv", b"SKU,Name,Price\nA-1,Belt,4.00\n")}

    job = admin_client.post("/admin/imports", data={"kind": "items"}, files=files).json()

    assert job["fileName"] == "Pièces 2027.csv"


def test_previewed_import_names_its_store(import_client, store):
    job = import_client.preview_file("SKU,Name,Price,Quantity\nA-1,Belt,4.00,3\n", store=store)

    assert job["store"] == {"id": str(store.id), "name": store.name}
