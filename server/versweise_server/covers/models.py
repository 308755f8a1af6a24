from sqlalchemy.orm import Mapped, mapped_column

from versweise_server.database.base import Base


class CoverRow(Base):
    """A cover image. Storing it in the database spares the API hosts a shared file system."""

    __tablename__ = "covers"

    file_name: Mapped[str] = mapped_column(primary_key=True)
    media_type: Mapped[str]
    content: Mapped[bytes]
