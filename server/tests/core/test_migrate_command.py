from sqlalchemy import make_url
from typer.testing import CliRunner

from partrun.cli import cli
from tests.processes import build_environment


def test_migrate_names_the_setting_and_the_cause_of_a_failed_connection(runtime):
    url = make_url(runtime.settings.database_url).set(database="missing_database")
    environment = build_environment(runtime.settings)
    environment["PARTRUN_DATABASE_URL"] = url.render_as_string(hide_password=False)

    result = CliRunner().invoke(cli, ["migrate"], env=environment)

    assert result.exit_code == 1
    assert "PARTRUN_DATABASE_URL" in result.output
    assert "missing_database" in result.output
