"""Valid test data. Keyword arguments override top-level fields, by their camelCase names."""

from base64 import b64decode
from pathlib import Path

from ruamel.yaml import YAML

CURRENT_WEEK = "2027-W10"
INSTALL_ID = "0b8f6d1e-3c52-4a7b-9e14-6f2d8c5a7b30"
TEXT_CARD = {"type": "text", "body": "Ein kurzer Text über Geduld."}
QUIZ_CARD = {"type": "quiz", "body": "Frage?", "options": ["nach", "mit", "vor"], "correctIndex": 1}
PNG_IMAGE = b64decode(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII="
)


def build_topic(**overrides) -> dict:
    return {
        "id": "patience",
        "title": "Geduld üben",
        "category": "language",
        "publishedWeek": CURRENT_WEEK,
        "premium": False,
        "version": 1,
        "coverText": "صَبْر",
        "sourceNames": ["Tafsir al-Dschalalain"],
        "cards": [dict(TEXT_CARD) for _ in range(3)],
        **overrides,
    }


def build_cards(last_card: dict) -> list[dict]:
    return [TEXT_CARD, TEXT_CARD, last_card]


def write_topic_file(path: Path, **overrides) -> Path:
    YAML().dump(build_topic(**overrides), path)
    return path


def build_verse(ayah: int, **overrides) -> dict:
    return {"surah": 1, "ayah": ayah, "wordCount": 4, "bubenheim": "", "aburida": "", **overrides}


def build_note(**overrides) -> dict:
    return {"surah": 1, "ayahFrom": 1, "ayahTo": 1, "text": "", "keywords": [], **overrides}


def build_corpus(**overrides) -> dict:
    """Return three verses of invented text."""
    verses = [
        build_verse(1, bubenheim="Die Sonne und der Mond", aburida="Das Gestirn"),
        build_verse(2, bubenheim="Die Gärten der Gläubigen", aburida="Das Paradies"),
        build_verse(3, bubenheim="Ein Fluß aus Wasser", aburida="Der Bach"),
    ]
    return {"verses": verses, "notes": [], "explanations": [], "subjects": [], **overrides}


def build_event(**overrides) -> dict:
    return {"installId": INSTALL_ID, "name": "app_opened", **overrides}
