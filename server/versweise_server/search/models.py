from sqlalchemy import Identity
from sqlalchemy.orm import Mapped, mapped_column

from versweise_server.database.base import Base


class PassageRow(Base):
    __tablename__ = "search_passages"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    field: Mapped[str]
    surah: Mapped[int]
    ayah_from: Mapped[int]
    ayah_to: Mapped[int]
    text: Mapped[str]


class CorpusDigestRow(Base):
    """The single row that identifies the imported passages."""

    __tablename__ = "search_corpus_digest"

    digest: Mapped[str] = mapped_column(primary_key=True)
