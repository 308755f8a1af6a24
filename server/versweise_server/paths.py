"""Locations of repository files that commands use by default."""

from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
PYPROJECT_FILE = SERVER_DIRECTORY / "pyproject.toml"
ENV_FILE = SERVER_DIRECTORY / ".env"
OPENAPI_FILE = SERVER_DIRECTORY / "openapi.json"
CORPUS_FILE = SERVER_DIRECTORY / "generated" / "corpus.json"
TOPICS_DIRECTORY = SERVER_DIRECTORY.parent / "content" / "topics"
