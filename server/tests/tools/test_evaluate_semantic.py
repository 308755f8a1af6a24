import json
from pathlib import Path

from tools.evaluate_semantic import evaluate_semantic_search
from tools.relevance import calculate_metrics


def test_metrics_apply_their_rank_cutoffs():
    metrics = calculate_metrics([1, 5, 10, 11, None])

    assert metrics == {"caseCount": 5, "hitAt5": 0.4, "mrrAt10": 0.26}


def test_scores_a_file_relative_to_the_npm_caller(tmp_path, corpus_file, monkeypatch, capsys):
    cases = [{"query": "Sonne", "relevant": ["1:1"]}, {"query": "Regen", "relevant": ["1:3"]}]
    (tmp_path / "cases.json").write_text(json.dumps({"cases": cases}))
    monkeypatch.setenv("INIT_CWD", str(tmp_path))

    evaluate_semantic_search(Path("cases.json"), corpus_file)

    last_line = capsys.readouterr().out.splitlines()[-1]
    assert json.loads(last_line) == {"caseCount": 2, "hitAt5": 0.5, "mrrAt10": 0.5}
