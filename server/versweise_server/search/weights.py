"""Every constant that affects the ranking. docs/semantic-search.md reports their effect."""

from versweise_server.search.passages import SearchField

# How many occurrences one occurrence of a term in each field counts as.
FIELD_WEIGHTS = {
    SearchField.BUBENHEIM: 1.0,
    SearchField.ABURIDA: 1.0,
    SearchField.NOTE: 1.0,
    SearchField.KEYWORDS: 5.0,
    SearchField.EXPLANATION: 1.0,
    SearchField.SUBJECTS: 5.0,
}

# A passage about n verses counts for each of them with the factor 1 / n ** RANGE_EXPONENT.
RANGE_EXPONENT = 0.5

# The weight of each kind of query term.
NGRAM_WEIGHT = 1.0
WORD_PAIR_WEIGHT = 0.7

# BM25's term frequency saturation and length normalization.
BM25_K1 = 3.0
BM25_B = 0.3

# A verse's score is multiplied by this factor for each better result that shares its note.
SAME_NOTE_FACTOR = 0.8

# Verses that score below this share of the best score are not returned.
MIN_SCORE_RATIO = 0.3

# A query word is recognized if the corpus contains this share of its n-grams.
MIN_KNOWN_NGRAM_RATIO = 0.65

# A query has no results unless this share of its words, without stop words, is recognized.
MIN_RECOGNIZED_WORD_RATIO = 0.5
