from types import SimpleNamespace

from sqlalchemy import literal, select

from partrun.core.schemas import ApiModel


class Bin(ApiModel):
    bin_name: str
    on_hand: int


def test_from_row_reads_omitted_fields_from_attributes():
    row = SimpleNamespace(bin_name="A-1")

    assert Bin.from_row(row, on_hand=3) == Bin(bin_name="A-1", on_hand=3)


def test_from_row_reads_the_columns_of_a_result_row(db_session):
    row = db_session.execute(select(literal("A-1").label("bin_name"), literal(7).label("other_column"))).one()

    assert Bin.from_row(row, on_hand=3) == Bin(bin_name="A-1", on_hand=3)


def test_from_row_prefers_a_value_to_the_attribute():
    row = SimpleNamespace(bin_name="A-1", on_hand=3)

    assert Bin.from_row(row, on_hand=5).on_hand == 5
