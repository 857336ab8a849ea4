from datetime import datetime
from enum import Enum
from typing import Any
from uuid import UUID

import sqlalchemy
from sqlalchemy import DateTime, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, registry


def list_enum_values(enum_type: type[Enum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[UUID]: ARRAY(Uuid),
            dict[str, Any]: JSONB,
            Enum: sqlalchemy.Enum(Enum, native_enum=False, length=40, values_callable=list_enum_values),
        },
    )
