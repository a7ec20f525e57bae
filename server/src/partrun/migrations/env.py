import os
from importlib import import_module

from alembic import context

from partrun.core.models import Base
from partrun.core.runtime import create_database_engine

# Importing the route table registers the models on Base.metadata, except those that only a task uses.
import_module("partrun.api")
import_module("partrun.replenishment.models")

database_url = context.config.attributes.get("database_url") or os.environ["PARTRUN_DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
