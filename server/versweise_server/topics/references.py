"""Checks that the verses and words a topic refers to exist."""

from collections import Counter
from collections.abc import Iterator

from versweise_server.search.corpus import CorpusVerse
from versweise_server.topics.schemas import CardReference, Topic


class ReferenceValidator:
    def __init__(self, verses: list[CorpusVerse]) -> None:
        self._word_counts = {(verse.surah, verse.ayah): verse.word_count for verse in verses}
        self._verse_counts = Counter(verse.surah for verse in verses)

    def find_problems(self, topic: Topic) -> Iterator[str]:
        for card_index, card in enumerate(topic.cards):
            for reference_index, reference in enumerate(card.refs):
                if problem := self._find_problem(reference):
                    yield f"cards[{card_index}].refs[{reference_index}]: {problem}"

    def _find_problem(self, reference: CardReference) -> str | None:
        surah, ayah = reference.surah, reference.ayah
        word_count = self._word_counts.get((surah, ayah))
        if word_count is None:
            verse_count = self._verse_counts[surah]
            return f"verse {surah}:{ayah} does not exist; surah {surah} has {verse_count} verses"
        for field, position in (("wordFrom", reference.word_from), ("wordTo", reference.word_to)):
            if position and position > word_count:
                return f"{field} {position} is out of range; {surah}:{ayah} has {word_count} words"
        return None
