"""Turns German text into index terms."""

import re

import Stemmer
from bm25s.stopwords import STOPWORDS_GERMAN


def extract_terms(text: str) -> list[str]:
    words = [word for word in re.findall(r"\w+", text.lower()) if word not in STOPWORDS_GERMAN]
    terms: list[str] = Stemmer.Stemmer("german").stemWords(words)
    return terms
