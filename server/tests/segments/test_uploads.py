import io
from datetime import UTC, datetime, timedelta

import pytest

from clearmile.segments.tasks import UPLOAD_TIMEOUT, delete_abandoned_uploads
from clearmile.task_queue import celery_app
from tests.uploads import build_segment, describe_file

CONTENT = b"0123456789"


@pytest.fixture
def segment_id(phone):
    return phone.create_segment()


def test_ranges_add_up_to_a_downloadable_file(phone, segment_id):
    phone.start_upload(segment_id, CONTENT)

    first_status = phone.upload_range(segment_id, CONTENT[:4]).json
    phone.upload_range(segment_id, CONTENT[4:], offset_bytes=4)

    response = phone.send_request("GET", f"/segments/{segment_id}")
    assert first_status == {"offsetBytes": 4, "remoteKey": None}
    assert (response.data, response.mimetype) == (CONTENT, "video/mp4")


def test_upload_resumes_from_where_the_connection_broke(phone, segment_id):
    phone.start_upload(segment_id, CONTENT)
    phone.send_request(
        "PUT",
        f"/segments/{segment_id}",
        input_stream=io.BytesIO(CONTENT[:6]),
        environ_overrides={"CONTENT_LENGTH": str(len(CONTENT))},
    )

    assert phone.start_upload(segment_id, CONTENT).json == {"offsetBytes": 6, "remoteKey": None}


def test_repeated_range_is_not_appended(phone, segment_id):
    phone.start_upload(segment_id, CONTENT)
    phone.upload_range(segment_id, CONTENT[:4])

    assert phone.upload_range(segment_id, CONTENT[:4]).json["offsetBytes"] == 4


def test_verified_file_is_never_overwritten(phone, segment_id):
    phone.back_up_segment(segment_id, CONTENT)

    phone.back_up_segment(segment_id, b"different")

    assert phone.send_request("GET", f"/segments/{segment_id}").data == CONTENT


def test_upload_restarts_when_the_file_has_changed(phone, segment_id):
    phone.start_upload(segment_id, CONTENT)
    phone.upload_range(segment_id, CONTENT[:4])

    assert phone.start_upload(segment_id, b"different").json["offsetBytes"] == 0


@pytest.mark.parametrize(
    ("content", "offset_bytes", "expected_code"),
    [(CONTENT[4:], 4, "upload_conflict"), (CONTENT + b"!", 0, "range_too_large")],
)
def test_range_outside_the_file_is_refused(phone, segment_id, content, offset_bytes, expected_code):
    phone.start_upload(segment_id, CONTENT)

    assert phone.upload_range(segment_id, content, offset_bytes).json["code"] == expected_code


def test_range_without_a_started_upload_is_refused(phone, segment_id, list_media_files):
    assert phone.upload_range(segment_id, CONTENT).status_code == 409
    assert list_media_files() == set()


def test_file_with_the_wrong_checksum_is_discarded(phone, segment_id, list_media_files):
    phone.start_upload(segment_id, CONTENT)

    response = phone.upload_range(segment_id, CONTENT[::-1])

    assert (response.status_code, response.json["code"]) == (422, "checksum_mismatch")
    assert list_media_files() == set()


def test_segment_over_256_mb_is_refused_before_any_byte_is_sent(phone, segment_id):
    description = describe_file(CONTENT) | {"sizeBytes": 256_000_001}

    response = phone.send_request("POST", f"/segments/{segment_id}/upload", json=description)

    assert response.status_code == 413
    assert response.json["message"] == "This clip is over the limit of 256 MB."


def test_range_request_returns_part_of_the_file(phone, segment_id):
    phone.back_up_segment(segment_id, CONTENT)

    response = phone.send_request("GET", f"/segments/{segment_id}", headers={"Range": "bytes=2-5"})

    assert (response.status_code, response.data) == (206, b"2345")
    assert response.headers["Content-Range"] == "bytes 2-5/10"


def test_partial_upload_cannot_be_downloaded(phone, segment_id):
    phone.start_upload(segment_id, CONTENT)
    phone.upload_range(segment_id, CONTENT[:4])

    assert phone.send_request("GET", f"/segments/{segment_id}").status_code == 404


def test_completed_backup_reaches_the_next_pull(phone, segment_id):
    cursor = phone.pull_changes()["cursor"]

    phone.back_up_segment(segment_id, CONTENT)

    [trip] = phone.pull_changes(cursor=cursor)["trips"]
    assert trip["segments"][0]["remoteKey"] == f"{trip['id']}/{segment_id}"
    assert trip["segments"][0]["sha256"] == describe_file(CONTENT)["sha256"]


def test_deleting_a_trip_deletes_its_complete_and_partial_files(phone, list_media_files):
    segments = [build_segment(), build_segment(index=1)]
    trip = phone.create_trip(segments=segments)
    phone.back_up_segment(segments[0]["id"], CONTENT)
    phone.start_upload(segments[1]["id"], CONTENT)

    phone.push_change("DELETE", f"/trips/{trip['id']}")

    assert list_media_files() == set()


def test_deleted_backup_is_removed_and_cannot_be_uploaded_again(phone, list_media_files):
    segment = build_segment()
    trip = phone.create_trip(segments=[segment])
    phone.back_up_segment(segment["id"], CONTENT)

    phone.push_trip({"id": trip["id"], "segments": [{"id": segment["id"], "isDeleted": True}]})

    assert phone.start_upload(segment["id"], CONTENT).status_code == 410
    assert list_media_files() == set()


@pytest.mark.parametrize(("overdue_hours", "is_kept"), [(-1, True), (1, False)])
def test_cleanup_deletes_only_uploads_past_the_timeout(
    phone, segment_id, list_media_files, time_machine, overdue_hours, is_kept
):
    phone.back_up_segment(segment_id, CONTENT)
    partial_id = phone.create_segment()
    phone.start_upload(partial_id, CONTENT)
    time_machine.move_to(datetime.now(UTC) + UPLOAD_TIMEOUT + timedelta(hours=overdue_hours))

    delete_abandoned_uploads()

    assert list_media_files() == ({segment_id, partial_id} if is_kept else {segment_id})


def test_cleanup_is_on_the_beat_schedule(app):
    assert delete_abandoned_uploads.name in celery_app.conf.beat_schedule
