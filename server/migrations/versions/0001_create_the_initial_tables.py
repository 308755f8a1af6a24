"""Create the initial tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "analytics_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_analytics_events")),
    )
    op.create_index(
        op.f("ix_analytics_events_received_at"), "analytics_events", ["received_at"], unique=False
    )
    op.create_table(
        "covers",
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("media_type", sa.String(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("file_name", name=op.f("pk_covers")),
    )
    op.create_table(
        "search_corpus_digest",
        sa.Column("digest", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_search_corpus_digest")),
    )
    op.create_table(
        "search_passages",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("field", sa.String(), nullable=False),
        sa.Column("surah", sa.Integer(), nullable=False),
        sa.Column("ayah_from", sa.Integer(), nullable=False),
        sa.Column("ayah_to", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_passages")),
    )
    op.create_table(
        "topics",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("published_week", sa.String(), nullable=False),
        sa.Column("changed_week", sa.String(), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("topic_json", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_topics")),
    )
    op.create_index(op.f("ix_topics_changed_week"), "topics", ["changed_week"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_topics_changed_week"), table_name="topics")
    op.drop_table("topics")
    op.drop_table("search_passages")
    op.drop_table("search_corpus_digest")
    op.drop_table("covers")
    op.drop_index(op.f("ix_analytics_events_received_at"), table_name="analytics_events")
    op.drop_table("analytics_events")
