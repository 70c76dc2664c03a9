"""Create viewer links and live sessions"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "live_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_name", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("STARTING", "LIVE", "ENDED", "FAILED", name="sessionstate"),
            nullable=False,
        ),
        sa.Column("started_at", sa.Integer(), nullable=False),
        sa.Column("heartbeat_at", sa.Integer(), nullable=False),
        sa.Column("ended_at", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"],
            ["users.id"],
            name=op.f("fk_live_sessions_driver_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_sessions")),
    )
    with op.batch_alter_table("live_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_live_sessions_driver_id_state"), ["driver_id", "state"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_live_sessions_state"), ["state"], unique=False)

    op.create_table(
        "viewer_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_email", sa.String(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state", sa.Enum("PENDING", "ACCEPTED", "REVOKED", name="linkstate"), nullable=False
        ),
        sa.Column("is_mail_deferred", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"],
            ["users.id"],
            name=op.f("fk_viewer_links_driver_id_users"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"],
            ["users.id"],
            name=op.f("fk_viewer_links_viewer_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_viewer_links")),
    )
    with op.batch_alter_table("viewer_links", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_viewer_links_driver_id"), ["driver_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_viewer_links_is_mail_deferred"), ["is_mail_deferred"], unique=False
        )
        batch_op.create_index(
            "ix_viewer_links_unrevoked",
            ["driver_id", "viewer_email"],
            unique=True,
            sqlite_where=sa.text("state != 'REVOKED'"),
        )
        batch_op.create_index(
            batch_op.f("ix_viewer_links_viewer_email"), ["viewer_email"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_viewer_links_viewer_id"), ["viewer_id"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("viewer_links", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_viewer_links_viewer_id"))
        batch_op.drop_index(batch_op.f("ix_viewer_links_viewer_email"))
        batch_op.drop_index("ix_viewer_links_unrevoked", sqlite_where=sa.text("state != 'REVOKED'"))
        batch_op.drop_index(batch_op.f("ix_viewer_links_is_mail_deferred"))
        batch_op.drop_index(batch_op.f("ix_viewer_links_driver_id"))

    op.drop_table("viewer_links")
    with op.batch_alter_table("live_sessions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_live_sessions_state"))
        batch_op.drop_index(batch_op.f("ix_live_sessions_driver_id_state"))

    op.drop_table("live_sessions")
