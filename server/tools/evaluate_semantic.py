"""Scores GET /search/semantic on a file of labelled queries."""

import json
import os
from collections import defaultdict
from itertools import chain
from pathlib import Path
from typing import Annotated

import httpx2
import typer

from tools.relevance import calculate_metrics, read_cases
from tools.search_server import run_search_server
from versweise_server.cli.errors import exit_with_error, report_errors
from versweise_server.paths import CORPUS_FILE


def fetch_references(client: httpx2.Client, query: str) -> list[str]:
    response = client.get("/search/semantic", params={"q": query}).raise_for_status()
    return [f"{item['surah']}:{item['ayah']}" for item in response.json()["references"]]


@report_errors()
def evaluate_semantic_search(
    file: Path, corpus_file: Annotated[Path, typer.Option("--corpus")] = CORPUS_FILE
) -> None:
    """Print the missed queries, the metrics per category and, as the last line, the totals."""
    # npm changes the working directory and passes the caller's as INIT_CWD.
    cases_file = Path(os.environ.get("INIT_CWD", ".")) / file
    if not cases_file.is_file():
        exit_with_error(f"{cases_file}: no such file")
    cases = read_cases(cases_file)

    ranks_by_category: dict[str, list[int | None]] = defaultdict(list)
    with run_search_server(corpus_file) as server, server.create_client() as client:
        for case in cases:
            rank = case.find_first_relevant_rank(fetch_references(client, case.query))
            ranks_by_category[case.category].append(rank)
            if rank is None or rank > 5:
                print(f"Miss (rank {rank or 'none'}): {case.query}")

    for category, ranks in sorted(ranks_by_category.items()):
        print(f"{category}: {json.dumps(calculate_metrics(ranks))}")
    print(json.dumps(calculate_metrics(list(chain(*ranks_by_category.values())))))


if __name__ == "__main__":
    typer.run(evaluate_semantic_search)
