from dataclasses import dataclass
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from partrun.core.runtime import Runtime
from partrun.imports.tasks import run_import
from tests.imports.files import encode_content, validate_path


@dataclass
class ImportClient:
    """Calls the import routes as the app does, and runs the worker's task in between."""

    client: TestClient
    runtime: Runtime

    def upload_file(self, content, kind="items"):
        files = {"file": ("parts.csv", encode_content(content))}
        return self.client.post("/admin/imports", data={"kind": kind}, files=files).json()

    def run_step(self, job, step, **body):
        response = self.client.post(f"/admin/imports/{job['id']}/{step}", json=body)
        if response.is_error:
            return response.json()
        run_import(self.runtime, UUID(job["id"]))
        return self.client.get(f"/admin/imports/{job['id']}").json()

    def preview_file(self, content, kind="items", store=None):
        job = self.upload_file(content, kind)
        return self.run_step(job, "preview", mapping=job["mapping"], storeId=store and str(store.id))

    def import_file(self, content, kind="items", store=None):
        job = self.run_step(self.preview_file(content, kind, store), "confirm")
        assert job.get("status") == "completed", job
        return job

    def list_rows(self, job, **params):
        return self.client.get(f"/admin/imports/{job['id']}/rows", params=params).json()["items"]

    def list_causes(self, job):
        rows = self.list_rows(job, action="refused")
        return [(row["rowNumber"], refusal["cause"]) for row in rows for refusal in row["refusals"]]


@pytest.fixture
def create_import_client(create_client, runtime):
    return lambda user: ImportClient(create_client(user), runtime)


@pytest.fixture
def import_client(create_import_client, admin):
    return create_import_client(admin)


@pytest.fixture
def write_file(tmp_path):
    def write_file(content):
        path = tmp_path / "parts"
        path.write_bytes(encode_content(content))
        return path

    return write_file


@pytest.fixture
def validate_content(write_file):
    return lambda content, *options, **keywords: validate_path(write_file(content), *options, **keywords)
