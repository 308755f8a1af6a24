"""Schemas that several domains share."""

from typing import Annotated, Any, TypeVar

from pydantic import BaseModel, ConfigDict, Field, PositiveInt
from pydantic.alias_generators import to_camel

SURAH_COUNT = 114

ValueType = TypeVar("ValueType")


def remove_null_variant(json_schema: dict[str, Any]) -> None:
    value_schema, _null_schema = json_schema.pop("anyOf")
    json_schema.update(value_schema)


# Responses omit a field whose value is None, so its JSON schema does not allow null.
Omittable = Annotated[ValueType | None, Field(json_schema_extra=remove_null_variant)]
SurahNumber = Annotated[int, Field(ge=1, le=SURAH_COUNT)]


class CamelModel(BaseModel):
    """Has camelCase keys in JSON and YAML, and rejects unknown keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        frozen=True,
    )


class VerseReference(CamelModel):
    surah: SurahNumber
    ayah: PositiveInt
