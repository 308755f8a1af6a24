"""BM25F scoring: a verse is one document whose fields are the passages that cover it."""

from array import array
from collections import defaultdict
from statistics import fmean

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array, lil_array

from versweise_server.search import weights
from versweise_server.search.analysis import AnalyzedText, analyze_text
from versweise_server.search.passages import Passage, SearchField, VerseKey


class VerseScorer:
    def __init__(self, passages: list[Passage], verse_indexes: dict[VerseKey, int]) -> None:
        self.term_indexes, term_counts = _count_terms(passages)
        passage_lengths = term_counts.sum(axis=1).tolist()
        passage_weights = _calculate_passage_weights(passages, passage_lengths, verse_indexes)

        # BM25F adds up the weighted fields first and saturates the sum.
        frequencies = (passage_weights @ term_counts).tocsc()
        frequencies.data /= frequencies.data + weights.BM25_K1
        self._saturated_frequencies = frequencies

        document_frequencies = frequencies.count_nonzero(axis=0)
        self._idf = np.log((len(verse_indexes) + 1) / (document_frequencies + 0.5))

    def score_verses(self, query: AnalyzedText) -> NDArray[np.float64]:
        """Return one score per verse, by verse index."""
        term_weights = dict.fromkeys(query.ngrams, weights.NGRAM_WEIGHT)
        term_weights |= dict.fromkeys(query.word_pairs, weights.WORD_PAIR_WEIGHT)
        known_terms = [term for term in term_weights if term in self.term_indexes]
        columns = [self.term_indexes[term] for term in known_terms]
        query_vector = self._idf[columns] * [term_weights[term] for term in known_terms]
        return np.asarray(self._saturated_frequencies[:, columns] @ query_vector)


def _count_terms(passages: list[Passage]) -> tuple[dict[str, int], csr_array]:
    """Return each term's column index, and the term counts with one row per passage."""
    term_indexes: dict[str, int] = {}
    rows, columns = array("i"), array("i")
    for passage_index, passage in enumerate(passages):
        text = analyze_text(passage.text)
        for term in text.ngrams + text.word_pairs:
            rows.append(passage_index)
            columns.append(term_indexes.setdefault(term, len(term_indexes)))
    shape = (len(passages), len(term_indexes))
    # The constructor adds up the entries that share a row and a column.
    return term_indexes, csr_array((np.ones(len(rows)), (rows, columns)), shape=shape)


def _calculate_passage_weights(
    passages: list[Passage], lengths: list[float], verse_indexes: dict[VerseKey, int]
) -> csr_array:
    """Return the weight of each passage (column) for each verse (row)."""
    average_lengths = _calculate_average_lengths(passages, lengths)
    matrix = lil_array((len(verse_indexes), len(passages)))
    for passage_index, passage in enumerate(passages):
        relative_length = lengths[passage_index] / max(average_lengths[passage.field], 1)
        length_penalty = 1 - weights.BM25_B + weights.BM25_B * relative_length
        range_penalty = len(passage.verse_keys) ** weights.RANGE_EXPONENT
        weight = weights.FIELD_WEIGHTS[passage.field] / (length_penalty * range_penalty)
        for verse_key in passage.verse_keys:
            matrix[verse_indexes[verse_key], passage_index] = weight
    return matrix.tocsr()


def _calculate_average_lengths(
    passages: list[Passage], lengths: list[float]
) -> dict[SearchField, float]:
    lengths_by_field = defaultdict(list)
    for passage, length in zip(passages, lengths, strict=True):
        lengths_by_field[passage.field].append(length)
    return {field: fmean(field_lengths) for field, field_lengths in lengths_by_field.items()}
