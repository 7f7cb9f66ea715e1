"""The base model and the field types that every feature's schemas share."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def _constrain_text(min_length: int, max_length: int) -> StringConstraints:
    # PostgreSQL cannot store NUL in text.
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


MAX_NAME_LENGTH = 120
MAX_SHORT_TEXT_LENGTH = 200

Name = Annotated[str, _constrain_text(1, MAX_NAME_LENGTH)]
ShortText = Annotated[str, _constrain_text(0, MAX_SHORT_TEXT_LENGTH)]
LongText = Annotated[str, _constrain_text(0, 4000)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Language = Literal["en", "es"]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]
# Decimal in Python, a number in JSON.
Number = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]


class UpdateModel(ApiModel):
    """A PATCH body. An omitted field keeps its stored value; its default here is never read."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)

    def apply_changes(self, record: object) -> None:
        for name, value in self.get_changes().items():
            setattr(record, name, value)


def declare_omittable() -> Any:  # noqa: ANN401
    """Declare an `UpdateModel` field that can be omitted, but is null only if its type allows."""
    return Field(default_factory=lambda: None)
