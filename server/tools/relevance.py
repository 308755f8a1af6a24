"""Labelled search queries and the metrics computed on them."""

from pathlib import Path
from statistics import mean

from pydantic import BaseModel, Field


class EvaluationCase(BaseModel):
    query: str
    category: str = "uncategorized"
    relevant: list[str]

    def find_first_relevant_rank(self, references: list[str]) -> int | None:
        """Return the 1-based rank of the first relevant reference, or None if there is none."""
        for rank, reference in enumerate(references, start=1):
            if reference in self.relevant:
                return rank
        return None


class EvaluationFile(BaseModel):
    cases: list[EvaluationCase] = Field(min_length=1)


def read_cases(path: Path) -> list[EvaluationCase]:
    return EvaluationFile.model_validate_json(path.read_bytes()).cases


def calculate_metrics(ranks: list[int | None]) -> dict[str, float]:
    """Summarize each case's first relevant rank as hit@5 and MRR@10."""
    return {
        "caseCount": len(ranks),
        "hitAt5": round(mean(1.0 if rank and rank <= 5 else 0.0 for rank in ranks), 3),
        "mrrAt10": round(mean(1 / rank if rank and rank <= 10 else 0.0 for rank in ranks), 3),
    }
