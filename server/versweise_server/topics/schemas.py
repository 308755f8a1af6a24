"""Topics as the API serves them."""

from typing import Annotated, Literal, Self

from pydantic import Field, NonNegativeInt, PositiveInt, StringConstraints, model_validator

from versweise_server.iso_week import IsoWeek
from versweise_server.schemas import CamelModel, Omittable, VerseReference

Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
TopicId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=80)]
TopicCategory = Literal["language", "root", "connection"]
CardType = Literal["text", "word", "root", "verseLink", "quiz"]


class CardReference(VerseReference):
    """A verse, or an inclusive range of its words. Word positions count from 1."""

    word_from: Omittable[PositiveInt] = None
    word_to: Omittable[PositiveInt] = None

    @model_validator(mode="after")
    def validate_word_range(self) -> Self:
        if self.word_from and self.word_to and self.word_from > self.word_to:
            raise ValueError(f"wordFrom {self.word_from} is greater than wordTo {self.word_to}")
        return self


class RootFamilyWord(CamelModel):
    arabic: Text
    transliteration: Text
    german: Text


class TopicCard(CamelModel):
    type: CardType
    title: Omittable[Text] = None
    body: Text
    arabic: Omittable[Text] = None
    refs: list[CardReference] = Field(default=[])
    options: Omittable[Annotated[list[Text], Field(min_length=2)]] = None
    correct_index: Omittable[NonNegativeInt] = None
    explanation: Omittable[Text] = None
    root: Omittable[Text] = None
    occurrence_count: Omittable[PositiveInt] = None
    family: Omittable[list[RootFamilyWord]] = None

    @model_validator(mode="after")
    def validate_quiz(self) -> Self:
        if self.type != "quiz":
            return self
        if self.options is None or self.correct_index is None:
            raise ValueError("a quiz card requires options and correctIndex")
        if self.correct_index >= len(self.options):
            raise ValueError(
                f"correctIndex {self.correct_index} is out of range for {len(self.options)} options"
            )
        return self

    @model_validator(mode="after")
    def validate_required_fields(self) -> Self:
        if self.type == "verseLink" and not self.refs:
            raise ValueError("a verseLink card requires refs")
        if self.type == "word" and not (self.refs or self.arabic):
            raise ValueError("a word card requires refs or arabic")
        if self.type == "root" and not self.root:
            raise ValueError("a root card requires root")
        return self


class Topic(CamelModel):
    id: TopicId
    title: Text
    category: TopicCategory
    published_week: IsoWeek
    premium: bool
    version: PositiveInt
    cover_text: Text
    source_names: list[Text] = Field(min_length=1)
    image_url: Omittable[str] = Field(
        default=None, description="An absolute https URL, or a path on this server."
    )
    cards: list[TopicCard] = Field(min_length=3, max_length=8)


class TopicFeed(CamelModel):
    topics: list[Topic]
    withdrawn_ids: list[str]
    current_week: IsoWeek = Field(description="The value of `since` for the next request.")
