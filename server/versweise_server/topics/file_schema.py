"""Topics as editors write them."""

from pathlib import PureWindowsPath
from typing import Self
from urllib.parse import urlsplit

from pydantic import field_validator, model_validator

from versweise_server.topics.schemas import Text, Topic


class TopicDocument(Topic):
    """A topic that may name an image file beside its own file, in place of `imageUrl`."""

    cover_image: Text | None = None

    @field_validator("image_url")
    @classmethod
    def validate_image_url(cls, image_url: str | None) -> str | None:
        if image_url is None:
            return None
        if not image_url.startswith("https://") or not urlsplit(image_url).hostname:
            raise ValueError(f"{image_url!r} is not an absolute https URL")
        return image_url

    @field_validator("cover_image")
    @classmethod
    def validate_cover_image(cls, file_name: str | None) -> str | None:
        # PureWindowsPath treats both the slash and the backslash as separators.
        if file_name and PureWindowsPath(file_name).name != file_name:
            raise ValueError(f"{file_name!r} must be a file name without a directory")
        return file_name

    @model_validator(mode="after")
    def validate_single_image(self) -> Self:
        if self.cover_image and self.image_url:
            raise ValueError("coverImage and imageUrl are mutually exclusive")
        return self

    def create_topic(self, image_url: str | None) -> Topic:
        fields = self.model_dump(exclude={"cover_image"})
        return Topic.model_validate(fields | {"imageUrl": image_url})
