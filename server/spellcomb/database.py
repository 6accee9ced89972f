"""The SQLAlchemy extension and its declarative base."""

from collections.abc import Iterator
from contextlib import contextmanager

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import Connection
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    pass


db = SQLAlchemy(model_class=Base)


@contextmanager
def begin_transaction() -> Iterator[Connection]:
    """Yield a connection whose statements commit together. Other connections autocommit."""
    with db.engine.execution_options(isolation_level="READ COMMITTED").begin() as connection:
        yield connection
