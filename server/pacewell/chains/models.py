from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from pacewell.models import Base, CreatedAt, PrimaryKey


class StoreStatus(StrEnum):
    ACTIVE = "active"
    CLOSED = "closed"


class Chain(Base):
    __tablename__ = "chains"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    contact_note: Mapped[str | None]
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class Store(Base):
    __tablename__ = "stores"
    __table_args__ = (
        Index(
            "uq_stores_external_code", "chain_id", func.lower(text("external_code")), unique=True
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    chain_id: Mapped[UUID] = mapped_column(ForeignKey("chains.id"))
    name: Mapped[str]
    city: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    external_code: Mapped[str | None]
    status: Mapped[StoreStatus] = mapped_column(default=StoreStatus.ACTIVE)
    created_at: Mapped[CreatedAt]
