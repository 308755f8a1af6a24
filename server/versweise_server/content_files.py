from pathlib import Path

import aiofiles

from versweise_server.content_errors import ContentError


async def read_content_file(path: Path) -> bytes:
    try:
        async with aiofiles.open(path, "rb") as file:
            return await file.read()
    except OSError as error:
        raise ContentError(f"{path}: {error.strerror}") from error
