"""Errors in the editors' files, worded to name the file, the field and the value."""

import reprlib
from pathlib import Path

from pydantic import ValidationError
from pydantic_core import ErrorDetails


class ContentError(Exception):
    """One or more problems that an editor can fix."""

    def __init__(self, *problems: str) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


def convert_validation_error(path: Path, error: ValidationError) -> ContentError:
    return ContentError(*(f"{path}: {_format_detail(detail)}" for detail in error.errors()))


def _format_detail(detail: ErrorDetails) -> str:
    description = f"{_format_location(detail['loc'])}: "
    # The project's own validators name the value in their message.
    if detail["type"] == "value_error":
        return description + str(detail["ctx"]["error"])
    if isinstance(detail["input"], dict | list):
        return description + detail["msg"]
    return description + f"{detail['msg']}, got {reprlib.repr(detail['input'])}"


def _format_location(location: tuple[int | str, ...]) -> str:
    """Format ("cards", 2, "body") as cards[2].body."""
    segments = (f"[{key}]" if isinstance(key, int) else f".{key}" for key in location)
    return "".join(segments).removeprefix(".") or "document"
