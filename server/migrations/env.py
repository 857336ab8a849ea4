from alembic import context

from kinlog.core.database import create_database_engine
from kinlog.core.settings import DatabaseSettings
from kinlog.models.base import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
