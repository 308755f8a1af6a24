"""The corpus file that the app's content compiler writes."""

from pathlib import Path
from typing import Self

import aiofiles.os
from pydantic import Field, PositiveInt, ValidationError, model_validator

from versweise_server.content_errors import ContentError, convert_validation_error
from versweise_server.content_files import read_content_file
from versweise_server.schemas import CamelModel, SurahNumber, VerseReference
from versweise_server.search.passages import Passage, SearchField


class CorpusVerse(VerseReference):
    word_count: PositiveInt
    bubenheim: str
    aburida: str


class CorpusNote(CamelModel):
    surah: SurahNumber
    ayah_from: PositiveInt
    ayah_to: PositiveInt
    text: str
    keywords: list[str]

    @model_validator(mode="after")
    def validate_verse_range(self) -> Self:
        if self.ayah_from > self.ayah_to:
            raise ValueError(f"ayahFrom {self.ayah_from} is greater than ayahTo {self.ayah_to}")
        return self


class CorpusExplanation(VerseReference):
    text: str


class CorpusSubjects(VerseReference):
    subjects: list[str]


class Corpus(CamelModel):
    verses: list[CorpusVerse] = Field(min_length=1)
    notes: list[CorpusNote]
    explanations: list[CorpusExplanation]
    subjects: list[CorpusSubjects] = Field(default=[])

    @model_validator(mode="after")
    def validate_references(self) -> Self:
        verse_keys = {(verse.surah, verse.ayah) for verse in self.verses}
        for passage in self.list_passages():
            for surah, ayah in passage.verse_keys:
                if (surah, ayah) not in verse_keys:
                    raise ValueError(f"{passage.field} refers to unknown verse {surah}:{ayah}")
        return self

    def list_passages(self) -> list[Passage]:
        passages = []
        for verse in self.verses:
            verse_range = (verse.surah, verse.ayah, verse.ayah)
            passages.append(Passage(SearchField.BUBENHEIM, *verse_range, verse.bubenheim))
            passages.append(Passage(SearchField.ABURIDA, *verse_range, verse.aburida))
        for note in self.notes:
            verse_range = (note.surah, note.ayah_from, note.ayah_to)
            passages.append(Passage(SearchField.NOTE, *verse_range, note.text))
            passages.append(Passage(SearchField.KEYWORDS, *verse_range, "\n".join(note.keywords)))
        for explanation in self.explanations:
            verse_range = (explanation.surah, explanation.ayah, explanation.ayah)
            passages.append(Passage(SearchField.EXPLANATION, *verse_range, explanation.text))
        for entry in self.subjects:
            verse_range = (entry.surah, entry.ayah, entry.ayah)
            passages.append(Passage(SearchField.SUBJECTS, *verse_range, "\n".join(entry.subjects)))
        return passages


async def read_corpus(path: Path) -> Corpus:
    if not await aiofiles.os.path.exists(path):
        raise ContentError(f"{path}: the corpus file is missing; run `npm run build:content`")
    try:
        return Corpus.model_validate_json(await read_content_file(path))
    except ValidationError as error:
        raise convert_validation_error(path, error) from error
