"""Reads and validates the editors' topic files."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import ValidationError
from ruamel.yaml import YAML
from ruamel.yaml.error import YAMLError
from ruamel.yaml.reader import ReaderError

from versweise_server.content_errors import ContentError, convert_validation_error
from versweise_server.content_files import read_content_file
from versweise_server.covers.files import read_cover
from versweise_server.covers.schemas import Cover
from versweise_server.search.corpus import read_corpus
from versweise_server.topics.file_schema import TopicDocument
from versweise_server.topics.references import ReferenceValidator
from versweise_server.topics.schemas import Topic

TOPIC_FILE_SUFFIXES = {".yaml", ".yml"}


@dataclass(frozen=True)
class TopicFile:
    path: Path
    topic: Topic
    cover: Cover | None = None


def find_topic_paths(paths: list[Path]) -> list[Path]:
    """Expand each directory in `paths` to the YAML files below it, and remove duplicates."""
    topic_paths: set[Path] = set()
    for path in paths:
        matches = _find_yaml_files(path) if path.is_dir() else [path]
        if not matches:
            raise ContentError(f"{path}: the directory contains no YAML file")
        topic_paths.update(match.resolve() for match in matches)
    return sorted(topic_paths)


async def read_topic_files(paths: list[Path], corpus_file: Path) -> list[TopicFile]:
    """Read every file, or raise one ContentError with the problems of all files."""
    corpus = await read_corpus(corpus_file)
    validator = ReferenceValidator(corpus.verses)
    files_by_id: dict[str, TopicFile] = {}
    problems: list[str] = []
    for path in paths:
        try:
            topic_file = await _read_topic_file(path)
        except ContentError as error:
            problems.extend(error.problems)
            continue
        topic = topic_file.topic
        problems.extend(f"{path}: {problem}" for problem in validator.find_problems(topic))
        if topic.id in files_by_id:
            problems.append(f"{path}: id: {topic.id!r} is also in {files_by_id[topic.id].path}")
        files_by_id[topic.id] = topic_file
    if problems:
        raise ContentError(*problems)
    return list(files_by_id.values())


def _find_yaml_files(directory: Path) -> list[Path]:
    return [path for path in directory.rglob("[!.]*") if path.suffix.lower() in TOPIC_FILE_SUFFIXES]


async def _read_topic_file(path: Path) -> TopicFile:
    document = _parse_document(path, await read_content_file(path))
    if document.cover_image is None:
        return TopicFile(path, document.create_topic(document.image_url))
    try:
        cover = await read_cover(path.parent / document.cover_image)
    except ContentError as error:
        raise ContentError(f"{path}: coverImage: {error}") from error
    return TopicFile(path, document.create_topic(cover.url_path), cover)


def _parse_document(path: Path, content: bytes) -> TopicDocument:
    # The pure loader implements YAML 1.2, where 2:30 is text and not a base-60 integer.
    # It detects UTF-8 or UTF-16 from a byte order mark and normalizes CRLF.
    yaml = YAML(typ="safe", pure=True)
    try:
        return TopicDocument.model_validate(yaml.load(content), strict=True, by_name=False)
    except ValidationError as error:
        raise convert_validation_error(path, error) from error
    except ReaderError as error:
        raise ContentError(
            f"{path}: invalid character at offset {error.position}; save the file as UTF-8"
        ) from error
    except (YAMLError, ValueError) as error:
        raise ContentError(f"{path}: invalid YAML: {error}") from error
