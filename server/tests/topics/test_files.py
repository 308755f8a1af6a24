import asyncio

import pytest

from tests.support.factories import QUIZ_CARD, TEXT_CARD, build_cards, write_topic_file
from versweise_server.content_errors import ContentError
from versweise_server.topics.files import find_topic_paths, read_topic_files


@pytest.fixture
def read_files(corpus_file):
    return lambda *paths: asyncio.run(read_topic_files(list(paths), corpus_file))


@pytest.fixture
def collect_problems(read_files):
    def read_invalid_files(*paths) -> list[str]:
        with pytest.raises(ContentError) as error:
            read_files(*paths)
        return list(error.value.problems)

    return read_invalid_files


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("cards", [TEXT_CARD] * 2, "List should have at least 3 items after validation, not 2"),
        ("cards", [TEXT_CARD] * 9, "List should have at most 8 items after validation, not 9"),
        ("publishedWeek", "2027-W53", "week 2027-W53 does not exist"),
        ("category", "story", "Input should be 'language', 'root' or 'connection', got 'story'"),
        ("premium", "yes", "Input should be a valid boolean, got 'yes'"),
        ("titel", "Tippfehler", "Extra inputs are not permitted, got 'Tippfehler'"),
        ("imageUrl", "http://example.org", "'http://example.org' is not an absolute https URL"),
        ("coverImage", "..\\a.png", r"'..\\a.png' must be a file name without a directory"),
    ],
)
def test_problem_names_file_field_and_value(
    tmp_path, collect_problems, field, value, expected_message
):
    path = write_topic_file(tmp_path / "topic.yaml", **{field: value})

    assert collect_problems(path) == [f"{path}: {field}: {expected_message}"]


@pytest.mark.parametrize(
    ("card", "expected_message"),
    [
        ({**QUIZ_CARD, "correctIndex": 3}, "correctIndex 3 is out of range for 3 options"),
        ({**TEXT_CARD, "type": "quiz"}, "a quiz card requires options and correctIndex"),
        ({**TEXT_CARD, "type": "verseLink"}, "a verseLink card requires refs"),
        ({**TEXT_CARD, "type": "word"}, "a word card requires refs or arabic"),
        ({**TEXT_CARD, "type": "root"}, "a root card requires root"),
    ],
)
def test_reports_an_invalid_card(tmp_path, collect_problems, card, expected_message):
    path = write_topic_file(tmp_path / "topic.yaml", cards=build_cards(card))

    assert collect_problems(path) == [f"{path}: cards[2]: {expected_message}"]


@pytest.mark.parametrize(
    ("reference", "expected_message"),
    [
        ({"ayah": 4}, "verse 1:4 does not exist; surah 1 has 3 verses"),
        ({"ayah": 1, "wordFrom": 4, "wordTo": 5}, "wordTo 5 is out of range; 1:1 has 4 words"),
        ({"ayah": 1, "wordFrom": 3, "wordTo": 2}, "wordFrom 3 is greater than wordTo 2"),
    ],
)
def test_reports_an_invalid_reference(tmp_path, collect_problems, reference, expected_message):
    card = {**TEXT_CARD, "refs": [{"surah": 1, **reference}]}
    path = write_topic_file(tmp_path / "topic.yaml", cards=build_cards(card))

    assert collect_problems(path) == [f"{path}: cards[2].refs[0]: {expected_message}"]


@pytest.mark.parametrize(
    ("content", "expected_prefix"),
    [
        (b"", "document: Input should be a valid dictionary"),
        (b"title: [unclosed", "invalid YAML"),
        (b"title: a\ntitle: b", "invalid YAML"),
        (b"publishedWeek: 2027-13-45", "invalid YAML"),
        ("title: Übung".encode("cp1252"), "invalid character at offset 7; save the file as UTF-8"),
    ],
)
def test_reports_an_unparsable_file(tmp_path, collect_problems, content, expected_prefix):
    path = tmp_path / "topic.yaml"
    path.write_bytes(content)

    [problem] = collect_problems(path)

    assert problem.startswith(f"{path}: {expected_prefix}")


def test_reports_the_problems_of_every_file(tmp_path, collect_problems):
    invalid_path = write_topic_file(tmp_path / "invalid.yaml", version=0)
    missing_path = tmp_path / "missing.yaml"

    assert collect_problems(invalid_path, missing_path) == [
        f"{invalid_path}: version: Input should be greater than 0, got 0",
        f"{missing_path}: No such file or directory",
    ]


def test_reports_a_duplicate_id(tmp_path, collect_problems):
    first_path = write_topic_file(tmp_path / "first.yaml")
    second_path = write_topic_file(tmp_path / "second.yaml")

    problems = collect_problems(first_path, second_path)

    assert problems == [f"{second_path}: id: 'patience' is also in {first_path}"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_windows_file_yields_the_same_topic(tmp_path, read_files, encoding):
    unix_path = write_topic_file(tmp_path / "unix.yaml")
    content = unix_path.read_text() + "- type: text\n  body: |\n    Zeile 1\n    Zeile 2\n"
    unix_path.write_text(content)
    windows_path = tmp_path / "windows.yaml"
    windows_path.write_text(content, encoding=encoding, newline="\r\n")

    assert read_files(windows_path)[0].topic == read_files(unix_path)[0].topic


def test_unquoted_verse_reference_stays_text(tmp_path, read_files):
    path = write_topic_file(tmp_path / "topic.yaml")
    path.write_text(path.read_text().replace("Geduld üben", "2:30"))

    assert read_files(path)[0].topic.title == "2:30"


def test_finds_each_yaml_file_below_a_directory_once(tmp_path):
    (tmp_path / "weekly").mkdir()
    (tmp_path / "weekly" / "cover.png").touch()
    path = write_topic_file(tmp_path / "weekly" / "topic.yaml")

    assert find_topic_paths([tmp_path, path]) == [path]


def test_reports_a_directory_without_topics(tmp_path):
    with pytest.raises(ContentError, match="contains no YAML file"):
        find_topic_paths([tmp_path])
