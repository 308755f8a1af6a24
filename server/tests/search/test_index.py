import pytest

from tests.support.factories import build_corpus, build_note, build_verse
from versweise_server.search.corpus import Corpus
from versweise_server.search.index import SearchIndex


def find_ayahs(query: str, **corpus_overrides) -> list[int]:
    index = SearchIndex(Corpus(**build_corpus(**corpus_overrides)).list_passages())
    return [reference.ayah for reference in index.find_verses(query, limit=50)]


def build_verses(*texts: str) -> list[dict]:
    return [build_verse(ayah, bubenheim=text) for ayah, text in enumerate(texts, start=1)]


@pytest.mark.parametrize(
    "corpus_overrides",
    [
        {"verses": [build_verse(3, bubenheim="Hoffnung")]},
        {"verses": [build_verse(3, aburida="Hoffnung")]},
        {"notes": [build_note(ayahFrom=3, ayahTo=3, text="Hoffnung")]},
        {"notes": [build_note(ayahFrom=3, ayahTo=3, keywords=["Hoffnung"])]},
        {"explanations": [{"surah": 1, "ayah": 3, "text": "Hoffnung"}]},
        {"subjects": [{"surah": 1, "ayah": 3, "subjects": ["Hoffnung"]}]},
    ],
)
def test_searches_each_field(corpus_overrides):
    assert find_ayahs("Hoffnung", **corpus_overrides) == [3]


@pytest.mark.parametrize(
    "query", ["Gläubige", "GLAEUBIGEN", "Glaubigen", "Gla\u0308ubigen", "Garten", "Paradiese?"]
)
def test_ignores_inflection_case_and_umlaut_spelling(query):
    assert find_ayahs(query) == [2]


def test_double_s_matches_sharp_s():
    assert find_ayahs("Fluss") == [3]


def test_ignores_transliteration_marks():
    assert find_ayahs("Ismail", verses=build_verses("Ismā‘īl")) == [1]


def test_matches_part_of_a_compound():
    assert find_ayahs("Schuld", verses=build_verses("Sonne", "Schuldvertrag")) == [2]


def test_tolerates_a_misspelling():
    assert find_ayahs("Pilgerfahrd", verses=build_verses("Pilgerfahrt")) == [1]


@pytest.mark.parametrize(
    "query", ["asdfgh", "xqzwassxqz", "xqz qzx Mond", "und der die", "?!", "  ", "42", "🙂🙂"]
)
def test_query_without_meaning_has_no_results(query):
    assert find_ayahs(query) == []


@pytest.mark.parametrize("noun", ["Weg", "Würde"])
def test_finds_a_noun_that_is_spelled_like_a_stop_word(noun):
    assert find_ayahs(noun, verses=build_verses(noun)) == [1]


def test_corpus_without_text_has_no_results():
    assert find_ayahs("Sonne", verses=build_verses("")) == []


def test_keyword_outranks_a_mention_in_a_note():
    notes = [build_note(text="Trost"), build_note(ayahFrom=2, ayahTo=2, keywords=["Trost"])]

    assert find_ayahs("Trost", notes=notes)[0] == 2


def test_note_about_one_verse_outranks_a_note_about_several():
    notes = [build_note(ayahTo=2, text="Trost"), build_note(ayahFrom=3, ayahTo=3, text="Trost")]

    assert find_ayahs("Trost", notes=notes) == [3, 1, 2]


def test_matching_word_order_ranks_first():
    verses = build_verses("Mond und Sonne", "Sonne und Mond")

    assert find_ayahs("Sonne und Mond", verses=verses) == [2, 1]


def test_second_verse_of_a_note_ranks_below_an_equal_match():
    verses = build_verses("Sonne", "Sonne", "Sonne")

    assert find_ayahs("Sonne", verses=verses, notes=[build_note(ayahTo=2)]) == [1, 3, 2]


def test_omits_a_verse_that_shares_only_a_stop_word():
    assert find_ayahs("die Sonne") == [1]
