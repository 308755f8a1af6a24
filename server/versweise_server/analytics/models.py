from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Identity
from sqlalchemy.orm import Mapped, mapped_column

from versweise_server.database.base import Base


class EventRow(Base):
    __tablename__ = "analytics_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    install_id: Mapped[UUID]
    name: Mapped[str]
    received_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), index=True)
