"""Create the dictionary and clip tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "dictionary_entries",
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("definition", sa.Text, nullable=False),
        sa.Column("source_digest", sa.Text, nullable=False),
    )
    op.create_table(
        "voice_clips",
        sa.Column("word", sa.Text, primary_key=True),
        sa.Column("voice_id", sa.Text, primary_key=True),
        sa.Column("engine_version", sa.Text, primary_key=True),
        sa.Column("mp3", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("voice_clips")
    op.drop_table("dictionary_entries")
