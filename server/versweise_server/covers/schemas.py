from dataclasses import dataclass

COVER_MEDIA_TYPES = ("image/png", "image/jpeg", "image/webp")
COVER_FILE_NAME_PATTERN = r"^[0-9a-f]{64}\.(png|jpg|webp)$"


@dataclass(frozen=True)
class Cover:
    """An image whose `file_name` is the SHA-256 digest of `content`, with an extension."""

    file_name: str
    media_type: str
    content: bytes

    @property
    def url_path(self) -> str:
        return f"/covers/{self.file_name}"
