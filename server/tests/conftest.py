import pytest
from fastapi.testclient import TestClient
from httpx2 import ASGITransport
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from sqlalchemy.orm import sessionmaker

from dev.databases import create_temporary_database
from dev.mock_work_orders import create_mock_work_order_app
from dev.settings import create_dev_settings
from partrun.app import create_app
from partrun.core.models import Base
from partrun.core.runtime import Runtime, create_database_engine
from partrun.organization.models import Role
from partrun.organization.sessions import create_session_token
from tests.factories import create_business_unit, create_site, create_store, create_user
from tests.smtp_server import find_free_port, run_smtp_server

pytest_plugins = ["tests.supplier_fixtures"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("partrun_test") as database_url:
        yield create_dev_settings(
            database_url,
            data_directory=tmp_path_factory.mktemp("data"),
            bcrypt_rounds=4,
            smtp_port=find_free_port(),
        )


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def shared_runtime(settings, engine, outbound_client):
    return Runtime(settings, sessionmaker(engine, expire_on_commit=False), outbound_client)


@pytest.fixture(scope="session")
def mock_work_order_app():
    return create_mock_work_order_app()


@pytest.fixture(scope="session")
def lifespan_client(shared_runtime, mock_work_order_app):
    app = create_app(shared_runtime, work_order_transport=ASGITransport(mock_work_order_app))
    with TestClient(app) as client:
        yield client


@pytest.fixture
def runtime(request, shared_runtime, engine):
    """Isolate the test's writes: by rollback, or by truncation under the `committed` marker."""
    if request.node.get_closest_marker("committed"):
        yield shared_runtime
        with engine.begin() as connection:
            connection.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)}"))
        return

    with engine.connect() as connection, connection.begin() as transaction:
        shared_runtime.session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        yield shared_runtime
        shared_runtime.session_factory.configure(bind=engine)
        transaction.rollback()


@pytest.fixture
def db_session(runtime):
    with runtime.session_factory() as db_session:
        yield db_session


@pytest.fixture
def create_client(lifespan_client, db_session, settings):
    """Return a function that creates an HTTP client, signed in as `user` when one is given."""

    def create_client(user=None):
        client = TestClient(lifespan_client.app)
        # All clients share the event loop in which the app's lifespan runs.
        client.portal = lifespan_client.portal
        if user:
            client.headers["Authorization"] = f"Bearer {create_session_token(db_session, settings, user)}"
            db_session.commit()
        return client

    return create_client


@pytest.fixture
def smtp_server(settings):
    """Listen on the SMTP port, which is closed in tests that do not request this fixture."""
    with run_smtp_server(settings.smtp_port) as handler:
        yield handler


@pytest.fixture
def work_order_outage(mock_work_order_app):
    mock_work_order_app.state.is_available = False
    yield
    mock_work_order_app.state.is_available = True


@pytest.fixture
def business_unit(db_session):
    return create_business_unit(db_session, code="RIV")


@pytest.fixture
def site(db_session, business_unit):
    return create_site(db_session, business_unit)


@pytest.fixture
def store(db_session, site):
    return create_store(db_session, site, name="North Plant Crib")


@pytest.fixture
def technician(db_session, business_unit, store):
    return create_user(db_session, business_unit, role=Role.TECHNICIAN, home_store=store)


@pytest.fixture
def approver(db_session, business_unit, store):
    return create_user(db_session, business_unit, role=Role.APPROVER, home_store=store)


@pytest.fixture
def admin(db_session, business_unit, store):
    return create_user(db_session, business_unit, role=Role.ADMIN, home_store=store)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def technician_client(create_client, technician):
    return create_client(technician)


@pytest.fixture
def approver_client(create_client, approver):
    return create_client(approver)


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)
