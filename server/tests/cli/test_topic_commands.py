from tests.support.factories import build_topic, write_topic_file
from tools.server_process import find_free_port


def test_validate_needs_no_database(run_command, tmp_path, corpus_file, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/content")
    write_topic_file(tmp_path / "topic.yaml")

    result = run_command("validate-topics", tmp_path, "--corpus", corpus_file)

    assert (result.exit_code, result.stdout) == (0, "Valid topic files: 1.\n")


def test_import_reports_its_counts(run_command, tmp_path, corpus_file):
    write_topic_file(tmp_path / "topic.yaml")

    result = run_command("import-topics", tmp_path, "--corpus", corpus_file)

    assert result.stdout == "Topics: 1 created, 0 updated, 0 unchanged.\n"


def test_one_invalid_file_prevents_the_whole_import(run_command, database, tmp_path, corpus_file):
    write_topic_file(tmp_path / "first.yaml", id="valid")
    write_topic_file(tmp_path / "second.yaml", id="invalid", cards=[])

    result = run_command("import-topics", tmp_path, "--corpus", corpus_file)

    assert result.exit_code == 1
    assert database.execute_sql("SELECT id FROM topics") == []


def test_list_shows_each_status(run_command, database):
    database.import_topics(
        build_topic(id="past", title="Eins", publishedWeek="2020-W01"),
        build_topic(id="removed", title="Zwei", publishedWeek="2020-W02", version=2),
        build_topic(id="future", title="Drei", publishedWeek="2999-W01", premium=True),
    )
    database.withdraw_topic("removed")

    _header, _separator, *rows = run_command("list-topics").stdout.splitlines()

    assert [row.split() for row in rows] == [
        ["2020-W01", "published", "past", "1", "free", "Eins"],
        ["2020-W02", "withdrawn", "removed", "2", "free", "Zwei"],
        ["2999-W01", "scheduled", "future", "1", "premium", "Drei"],
    ]


def test_withdraw_marks_the_topic(run_command, database):
    database.import_topics(build_topic())

    run_command("withdraw-topic", "patience")

    assert database.execute_sql("SELECT is_withdrawn FROM topics") == [(True,)]


def test_withdraw_names_an_unknown_id(run_command):
    result = run_command("withdraw-topic", "unknown")

    assert result.exit_code == 1
    assert "No topic has the id 'unknown'" in result.stderr
