from hashlib import sha256
from pathlib import Path

import filetype

from versweise_server.content_errors import ContentError
from versweise_server.content_files import read_content_file
from versweise_server.covers.schemas import COVER_MEDIA_TYPES, Cover

MAX_COVER_BYTES = 1024 * 1024


async def read_cover(path: Path) -> Cover:
    content = await read_content_file(path)
    if len(content) > MAX_COVER_BYTES:
        raise ContentError(f"{path}: {len(content)} bytes exceed the limit of {MAX_COVER_BYTES}")
    image_type = filetype.image_match(content)
    if image_type is None or image_type.mime not in COVER_MEDIA_TYPES:
        raise ContentError(f"{path}: not a PNG, JPEG or WebP image")
    file_name = f"{sha256(content).hexdigest()}.{image_type.extension}"
    return Cover(file_name, image_type.mime, content)
