"""Turns German text into index terms."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import pairwise

from bm25s.stopwords import STOPWORDS_GERMAN

NGRAM_LENGTH = 4
WORD_PATTERN = re.compile(r"[a-z]{2,}")
# Combining diacritics, and the apostrophes in transliterated names.
IGNORED_CHARACTER_PATTERN = re.compile(r"[\u0300-\u036f'`‘’ʿʾ]")
UMLAUT_DIGRAPH_PATTERN = re.compile(r"([aou])e")


def split_words(text: str) -> list[str]:
    """Return normalized words: Gläubige, Glaeubige and Glaubige all become glaubige."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    unmarked_text = IGNORED_CHARACTER_PATTERN.sub("", decomposed_text)
    return WORD_PATTERN.findall(UMLAUT_DIGRAPH_PATTERN.sub(r"\1", unmarked_text))


# Two entries of the stop word list are also nouns that people search for.
STOP_WORDS = set(split_words(" ".join(STOPWORDS_GERMAN))) - set(split_words("Weg Würde"))


def split_ngrams(word: str) -> list[str]:
    """Return the character n-grams of `word`, with underscores as its boundaries."""
    padded_word = f"_{word}_"
    ngram_count = len(padded_word) - NGRAM_LENGTH + 1
    return [padded_word[start : start + NGRAM_LENGTH] for start in range(ngram_count)]


@dataclass(frozen=True)
class AnalyzedText:
    # The words that are not stop words.
    content_words: list[str]
    # N-grams of the content words match inflections, parts of compounds and misspellings.
    ngrams: list[str]
    # Adjacent words, stop words included, match the wording of a half-remembered verse.
    word_pairs: list[str]


def analyze_text(text: str) -> AnalyzedText:
    words = split_words(text)
    content_words = [word for word in words if word not in STOP_WORDS]
    return AnalyzedText(
        content_words=content_words,
        ngrams=[ngram for word in content_words for ngram in split_ngrams(word)],
        word_pairs=[f"{first} {second}" for first, second in pairwise(words)],
    )
