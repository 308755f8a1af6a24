"""The unit in which searchable text is stored and indexed."""

from dataclasses import dataclass
from enum import StrEnum, auto

# The surah and ayah numbers of a verse.
VerseKey = tuple[int, int]


class SearchField(StrEnum):
    BUBENHEIM = auto()
    ABURIDA = auto()
    NOTE = auto()
    KEYWORDS = auto()
    EXPLANATION = auto()
    SUBJECTS = auto()


@dataclass(frozen=True)
class Passage:
    """The text of one field for an inclusive range of verses."""

    field: SearchField
    surah: int
    ayah_from: int
    ayah_to: int
    text: str

    @property
    def verse_keys(self) -> list[VerseKey]:
        return [(self.surah, ayah) for ayah in range(self.ayah_from, self.ayah_to + 1)]
