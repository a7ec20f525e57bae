"""The base class of request and response bodies, and field types that several packages use."""

from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel
from sqlalchemy import Row

MAX_QTY = 9999


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_row(cls, row: object, /, **values: object) -> Self:
        """Create a model from `values`, and read each remaining field from that attribute of `row`."""
        if isinstance(row, Row):
            attributes = row._asdict()
        else:
            attributes = {name: getattr(row, name) for name in cls.model_fields if name not in values}
        return cls.model_validate(attributes | values, by_alias=False, by_name=True)


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Trim and bound a string, and refuse NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


Name = Annotated[str, constrain_text(min_length=1, max_length=120)]
Note = Annotated[str, constrain_text(max_length=500)]
Reason = Annotated[str, constrain_text(min_length=5, max_length=500)]
SearchText = Annotated[str, constrain_text(max_length=200)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Quantity = Annotated[int, Field(ge=1, le=MAX_QTY, strict=True)]
