from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.sync import EditableRow, create_sync_index


class ContactRelation(StrEnum):
    COPARENT = auto()
    RELATIVE = auto()
    SCHOOL = auto()
    LAWYER = auto()
    OTHER = auto()


class Child(EditableRow):
    __tablename__ = "child"
    __table_args__ = (create_sync_index(),)

    name: Mapped[str]
    birth_date: Mapped[date | None]
    notes: Mapped[str] = mapped_column(default="")
    photo_asset_id: Mapped[UUID | None]


class Contact(EditableRow):
    __tablename__ = "contact"
    __table_args__ = (create_sync_index(),)

    name: Mapped[str]
    relation: Mapped[ContactRelation] = mapped_column(default=ContactRelation.OTHER)
    phone: Mapped[str | None]
    email: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")


class Document(EditableRow):
    __tablename__ = "document"
    __table_args__ = (create_sync_index(),)

    title: Mapped[str]
    child_id: Mapped[UUID | None]
    attachment_id: Mapped[UUID]


class KeyInfo(EditableRow):
    __tablename__ = "key_info"
    __table_args__ = (create_sync_index(),)

    label: Mapped[str]
    value: Mapped[str]
    child_id: Mapped[UUID | None]
