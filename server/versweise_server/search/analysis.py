"""Turns German text into index terms."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import pairwise

from bm25s.stopwords import STOPWORDS_GERMAN
from Stemmer import Stemmer

NGRAM_LENGTH = 4
STOP_WORDS = frozenset(word.casefold() for word in STOPWORDS_GERMAN)
WORD_PATTERN = re.compile(r"[a-z]{2,}")
# Combining diacritics, and the apostrophes in transliterated names.
IGNORED_CHARACTER_PATTERN = re.compile(r"[\u0300-\u036f'`‘’ʿʾ]")


@dataclass(frozen=True)
class ContentWord:
    """A word that is not a stop word."""

    stem: str
    # Character n-grams match parts of compounds, misspellings, and the forms to which the
    # stemmer assigns different stems, such as Paradies and Paradiese.
    ngrams: list[str]


@dataclass(frozen=True)
class AnalyzedText:
    """Three kinds of terms. They cannot collide: a pair has a space and an n-gram a leading #."""

    stems: list[str]
    # Adjacent stems match the wording of a half-remembered verse.
    stem_pairs: list[str]
    content_words: list[ContentWord]

    @property
    def ngrams(self) -> list[str]:
        return [ngram for word in self.content_words for ngram in word.ngrams]

    @property
    def terms(self) -> list[str]:
        return self.stems + self.stem_pairs + self.ngrams


def analyze_text(text: str) -> AnalyzedText:
    words = _split_words(text)
    # A Stemmer is not thread-safe, and an index is built while another one answers queries.
    stems: list[str] = Stemmer("german", maxCacheSize=0).stemWords(words)
    return AnalyzedText(
        stems=stems,
        stem_pairs=[f"{first} {second}" for first, second in pairwise(stems)],
        content_words=[
            ContentWord(stem, _split_ngrams(word))
            for word, stem in zip(words, stems, strict=True)
            if word not in STOP_WORDS
        ],
    )


def _split_words(text: str) -> list[str]:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return WORD_PATTERN.findall(IGNORED_CHARACTER_PATTERN.sub("", decomposed_text))


def _split_ngrams(word: str) -> list[str]:
    padded_word = f"_{word}_"
    ngram_count = len(padded_word) - NGRAM_LENGTH + 1
    return [f"#{padded_word[start : start + NGRAM_LENGTH]}" for start in range(ngram_count)]
