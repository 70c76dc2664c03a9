"""Create synced records"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "account_settings",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("chosen_values", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_account_settings_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("pk_account_settings")),
    )
    op.create_table(
        "issued_revisions",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_issued_revisions_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "revision", name=op.f("pk_issued_revisions")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "saved_locations",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_saved_locations_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_saved_locations")),
    )
    with op.batch_alter_table("saved_locations", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_saved_locations_owner_id_revision"),
            ["owner_id", "revision"],
            unique=False,
        )

    op.create_table(
        "tombstones",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_tombstones_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", "entity", name=op.f("pk_tombstones")),
    )
    with op.batch_alter_table("tombstones", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_tombstones_owner_id_revision"), ["owner_id", "revision"], unique=False
        )

    op.create_table(
        "vehicles",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("make", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("plate", sa.String(), nullable=True),
        sa.Column("fuel_type", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_vehicles_owner_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_vehicles")),
    )
    with op.batch_alter_table("vehicles", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_vehicles_owner_id_revision"), ["owner_id", "revision"], unique=False
        )

    op.create_table(
        "odometer_entries",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("reading_km", sa.Double(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "vehicle_id"],
            ["vehicles.owner_id", "vehicles.id"],
            name=op.f("fk_odometer_entries_owner_id_vehicle_id_vehicles"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_odometer_entries_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_odometer_entries")),
    )
    with op.batch_alter_table("odometer_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_odometer_entries_owner_id_revision"),
            ["owner_id", "revision"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_odometer_entries_owner_id_vehicle_id"),
            ["owner_id", "vehicle_id"],
            unique=False,
        )

    op.create_table(
        "trips",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("started_at", sa.Integer(), nullable=False),
        sa.Column("ended_at", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.String(), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("start_lat", sa.Double(), nullable=True),
        sa.Column("start_lng", sa.Double(), nullable=True),
        sa.Column("end_lat", sa.Double(), nullable=True),
        sa.Column("end_lng", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("max_speed_kmh", sa.Double(), nullable=False),
        sa.Column("avg_speed_kmh", sa.Double(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("sensitivity", sa.String(), nullable=False),
        sa.Column("speed_cap_kmh", sa.Double(), nullable=True),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("protected", sa.Boolean(), nullable=False),
        sa.Column("missing_video_reason", sa.String(), nullable=True),
        sa.Column("thumbnail_route", sa.JSON(), nullable=False),
        sa.Column("updated_at", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "vehicle_id"],
            ["vehicles.owner_id", "vehicles.id"],
            name=op.f("fk_trips_owner_id_vehicle_id_vehicles"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_trips_owner_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_trips")),
    )
    with op.batch_alter_table("trips", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_trips_owner_id_revision"), ["owner_id", "revision"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_trips_owner_id_started_at_id"),
            ["owner_id", "started_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_trips_owner_id_vehicle_id"), ["owner_id", "vehicle_id"], unique=False
        )

    op.create_table(
        "driving_events",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("timestamp_ms", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("start_speed_kmh", sa.Double(), nullable=False),
        sa.Column("end_speed_kmh", sa.Double(), nullable=False),
        sa.Column("peak_speed_kmh", sa.Double(), nullable=False),
        sa.Column("dismissed", sa.Boolean(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "trip_id"],
            ["trips.owner_id", "trips.id"],
            name=op.f("fk_driving_events_owner_id_trip_id_trips"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_driving_events_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_driving_events")),
    )
    with op.batch_alter_table("driving_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_driving_events_owner_id_trip_id"), ["owner_id", "trip_id"], unique=False
        )

    op.create_table(
        "incidents",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("timestamp_ms", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("peak_g", sa.Double(), nullable=True),
        sa.Column("protected", sa.Boolean(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "trip_id"],
            ["trips.owner_id", "trips.id"],
            name=op.f("fk_incidents_owner_id_trip_id_trips"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_incidents_owner_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_incidents")),
    )
    with op.batch_alter_table("incidents", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_incidents_owner_id_trip_id"), ["owner_id", "trip_id"], unique=False
        )

    op.create_table(
        "tracks",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("compressed_points", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "id"],
            ["trips.owner_id", "trips.id"],
            name=op.f("fk_tracks_owner_id_id_trips"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_tracks_owner_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_tracks")),
    )
    op.create_table(
        "video_segments",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.Integer(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(), nullable=True),
        sa.Column("media_type", sa.String(), nullable=False),
        sa.Column("file_status", sa.String(), nullable=False),
        sa.Column("protected", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "trip_id"],
            ["trips.owner_id", "trips.id"],
            name=op.f("fk_video_segments_owner_id_trip_id_trips"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_video_segments_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_video_segments")),
    )
    with op.batch_alter_table("video_segments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_video_segments_owner_id_trip_id"), ["owner_id", "trip_id"], unique=False
        )

    op.create_table(
        "segment_backups",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(), nullable=False),
        sa.Column("resumed_at", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id", "id"],
            ["video_segments.owner_id", "video_segments.id"],
            name=op.f("fk_segment_backups_owner_id_id_video_segments"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_segment_backups_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_segment_backups")),
    )
    with op.batch_alter_table("segment_backups", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_segment_backups_resumed_at"), ["resumed_at"], unique=False
        )


def downgrade() -> None:
    with op.batch_alter_table("segment_backups", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_segment_backups_resumed_at"))

    op.drop_table("segment_backups")
    with op.batch_alter_table("video_segments", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_video_segments_owner_id_trip_id"))

    op.drop_table("video_segments")
    op.drop_table("tracks")
    with op.batch_alter_table("incidents", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_incidents_owner_id_trip_id"))

    op.drop_table("incidents")
    with op.batch_alter_table("driving_events", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_driving_events_owner_id_trip_id"))

    op.drop_table("driving_events")
    with op.batch_alter_table("trips", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_trips_owner_id_vehicle_id"))
        batch_op.drop_index(batch_op.f("ix_trips_owner_id_started_at_id"))
        batch_op.drop_index(batch_op.f("ix_trips_owner_id_revision"))

    op.drop_table("trips")
    with op.batch_alter_table("odometer_entries", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_odometer_entries_owner_id_vehicle_id"))
        batch_op.drop_index(batch_op.f("ix_odometer_entries_owner_id_revision"))

    op.drop_table("odometer_entries")
    with op.batch_alter_table("vehicles", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_vehicles_owner_id_revision"))

    op.drop_table("vehicles")
    with op.batch_alter_table("tombstones", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_tombstones_owner_id_revision"))

    op.drop_table("tombstones")
    with op.batch_alter_table("saved_locations", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_saved_locations_owner_id_revision"))

    op.drop_table("saved_locations")
    op.drop_table("issued_revisions")
    op.drop_table("account_settings")
