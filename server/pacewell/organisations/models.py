from sqlalchemy.orm import Mapped

from pacewell.models import Base, CreatedAt, PrimaryKey


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    country: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[CreatedAt]
