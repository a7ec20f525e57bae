"""Functions that create import files and read them without a database."""

import json
from io import BytesIO

from openpyxl import Workbook
from typer.testing import CliRunner

from partrun.cli import cli


def save_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def create_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return workbook


def encode_content(content):
    if isinstance(content, Workbook):
        return save_workbook(content)
    return content.encode() if isinstance(content, str) else content


def run_command(*arguments):
    return CliRunner().invoke(cli, [str(argument) for argument in arguments], catch_exceptions=False)


def validate_path(path, *options, kind="items"):
    return json.loads(run_command("validate-import", kind, path, *options).stdout)


def list_causes(result):
    return [(error["rowNumber"], error["cause"]) for error in result["errors"]]
