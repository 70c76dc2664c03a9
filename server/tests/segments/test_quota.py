import pytest

from tests.uploads import build_segment

CONTENT = b"0123456789"
QUOTA_SEGMENT_COUNT = 8


@pytest.fixture(autouse=True)
def set_small_quota(app, monkeypatch):
    monkeypatch.setitem(app.config, "ACCOUNT_QUOTA_BYTES", QUOTA_SEGMENT_COUNT * len(CONTENT))


def fill_quota(phone, protected_indexes=(), **trip_overrides):
    """Back up segments that start at 100, 101 and so on, and return their ids."""
    segments = [
        build_segment(index=index, startedAt=100 + index, protected=index in protected_indexes)
        for index in range(QUOTA_SEGMENT_COUNT)
    ]
    phone.create_trip(segments=segments, **trip_overrides)
    for segment in segments:
        phone.back_up_segment(segment["id"], CONTENT)
    return [segment["id"] for segment in segments]


def test_oldest_unprotected_backup_is_evicted(phone, list_media_files):
    segment_ids = fill_quota(phone, protected_indexes=[0])

    phone.back_up_segment(phone.create_segment(startedAt=200), CONTENT)

    assert set(segment_ids) - list_media_files() == {segment_ids[1]}


def test_eviction_reaches_the_next_pull(phone):
    fill_quota(phone)
    new_id = phone.create_segment(startedAt=200)
    cursor = phone.pull_changes()["cursor"]

    phone.start_upload(new_id, CONTENT)

    [trip] = phone.pull_changes(cursor=cursor)["trips"]
    assert [segment["index"] for segment in trip["segments"] if not segment["remoteKey"]] == [0]


def test_upload_is_refused_when_protected_trips_fill_the_quota(phone, list_media_files):
    segment_ids = fill_quota(phone, protected=True)

    response = phone.start_upload(phone.create_segment(startedAt=200), CONTENT)

    assert (response.status_code, response.json["code"]) == (409, "quota_exceeded")
    assert list_media_files() == set(segment_ids)


def test_upload_that_would_evict_one_of_the_newest_five_evicts_nothing(phone, list_media_files):
    segment_ids = fill_quota(phone)

    response = phone.start_upload(phone.create_segment(startedAt=200), CONTENT * 5)

    assert response.json["code"] == "quota_exceeded"
    assert list_media_files() == set(segment_ids)


def test_evicted_segment_cannot_displace_newer_ones(phone):
    segment_ids = fill_quota(phone)
    phone.back_up_segment(phone.create_segment(startedAt=200), CONTENT)

    assert phone.start_upload(segment_ids[0], CONTENT).json["code"] == "quota_exceeded"


def test_protected_segment_displaces_a_newer_unprotected_one(phone, list_media_files):
    segment_ids = fill_quota(phone)

    phone.back_up_segment(phone.create_segment(startedAt=1, protected=True), CONTENT)

    assert set(segment_ids) - list_media_files() == {segment_ids[0]}


def test_unfinished_upload_counts_towards_the_quota(phone):
    phone.start_upload(phone.create_segment(), CONTENT * QUOTA_SEGMENT_COUNT)

    assert phone.start_upload(phone.create_segment(), CONTENT).json["code"] == "quota_exceeded"


def test_quota_is_per_account(phone, other_account_phone, list_media_files):
    segment_ids = fill_quota(phone)

    other_account_phone.back_up_segment(other_account_phone.create_segment(), CONTENT)

    assert set(segment_ids) < list_media_files()
