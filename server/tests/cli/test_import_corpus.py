import json

import pytest

from tests.support.factories import build_corpus, build_note


def test_reports_what_it_imported(run_command, corpus_file):
    result = run_command("import-corpus", corpus_file)

    assert result.stdout == "Corpus imported: 3 verses, 0 notes, 0 explanations, 0 subject lists.\n"


def test_repeated_import_changes_nothing(run_command, corpus_file):
    run_command("import-corpus", corpus_file)

    assert run_command("import-corpus", corpus_file).stdout.startswith("Corpus unchanged")


def test_missing_file_suggests_the_content_compiler(run_command, tmp_path):
    result = run_command("import-corpus", tmp_path / "missing.json")

    assert result.exit_code == 1
    assert "npm run build:content" in result.stderr


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"verses": []}, "verses: List should have at least 1 item"),
        ({"notes": [build_note(ayahTo=4)]}, "note refers to unknown verse 1:4"),
        ({"notes": [build_note(ayahFrom=2)]}, "notes[0]: ayahFrom 2 is greater than ayahTo 1"),
    ],
)
def test_refuses_an_invalid_corpus(run_command, corpus_file, overrides, expected_message):
    corpus_file.write_text(json.dumps(build_corpus(**overrides)))

    assert expected_message in run_command("import-corpus", corpus_file).stderr
