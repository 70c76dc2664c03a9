from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from clearmile.database import db
from clearmile.live.access import decode_join_token, find_denials
from clearmile.live.models import LiveSession
from clearmile.live.sessions import record_heartbeats
from clearmile.live.tasks import fail_abandoned_live_sessions
from clearmile.task_queue import celery_app
from tests.accounts import build_auth_headers


@pytest.fixture
def advance_time(time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)
    return lambda duration_s: time_machine.shift(timedelta(seconds=duration_s))


@pytest.fixture
def viewer_grant(api, viewer, session):
    return decode_join_token(api.request_join_token(viewer, session).json["joinToken"])


def record_heartbeat(session):
    record_heartbeats([UUID(session["id"])])


def get_stored_state(session):
    return db.session.scalar(select(LiveSession.state).filter_by(id=UUID(session["id"])))


def get_listed_session(api, viewer):
    return api.list_links(viewer)["shared"][0]["liveSession"]


def test_session_starts_for_an_unsynced_trip_and_counts_accepted_viewers(api, driver, link_id):
    api.invite_viewer(driver, "family@example.com")

    assert api.start_session(driver)["acceptedViewerCount"] == 1


def test_session_is_not_listed_before_the_driver_connects(api, viewer, session):
    assert get_listed_session(api, viewer) is None


def test_live_session_is_listed_with_its_vehicle(api, viewer, session):
    record_heartbeat(session)

    assert get_listed_session(api, viewer)["vehicleName"] == "Work van"


def test_pending_invitation_does_not_reveal_the_session(api, driver, other_account, session):
    api.create_pending_link(driver, other_account)
    record_heartbeat(session)

    assert get_listed_session(api, other_account) is None


def test_pending_viewer_gets_no_join_token(api, driver, other_account, session):
    api.create_pending_link(driver, other_account)

    assert api.request_join_token(other_account, session).status_code == 404


def test_viewer_of_another_driver_gets_no_join_token(api, viewer, other_account, link_id):
    assert api.request_join_token(viewer, api.start_session(other_account)).status_code == 404


def test_revoked_viewer_gets_no_join_token(api, driver, viewer, link_id, session):
    api.delete_link(driver, link_id)

    assert api.request_join_token(viewer, session).json["code"] == "live_session_not_found"


def test_ended_session_issues_no_join_token(api, driver, viewer, session):
    api.end_session(driver, session)

    assert api.request_join_token(viewer, session).json["code"] == "live_session_ended"


def test_viewer_cannot_end_the_session(api, viewer, session):
    assert api.end_session(viewer, session).status_code == 404


def test_new_session_ends_the_previous_one(api, driver, session):
    api.start_session(driver)

    assert get_stored_state(session) == "ended"


def test_join_token_is_bound_to_one_link_and_one_session(viewer_grant, link_id, session):
    assert (str(viewer_grant.link_id), str(viewer_grant.session_id)) == (link_id, session["id"])


def test_join_token_expires_after_a_minute(advance_time, session):
    advance_time(61)

    assert decode_join_token(session["joinToken"]) is None


def test_access_token_is_not_a_join_token(driver):
    assert decode_join_token(driver.access_token) is None


def test_join_token_is_not_an_access_token(client, session):
    response = client.get("/viewer-links", headers=build_auth_headers(session["joinToken"]))

    assert response.status_code == 401


def test_new_link_does_not_restore_a_revoked_grant(api, driver, viewer, link_id, viewer_grant):
    api.delete_link(driver, link_id)
    api.create_accepted_link(driver, viewer)

    assert find_denials([viewer_grant]) == {viewer_grant: "revoked"}


def test_logout_revokes_the_grant(client, viewer, viewer_grant):
    client.post("/auth/logout", headers=viewer.refresh_headers)

    assert find_denials([viewer_grant]) == {viewer_grant: "revoked"}


def test_driver_can_resume_after_30_s(advance_time, api, driver, session):
    record_heartbeat(session)
    advance_time(30)
    fail_abandoned_live_sessions()

    assert api.request_join_token(driver, session).status_code == 201


def test_abandoned_session_is_failed_without_the_beat_task(advance_time, api, viewer, session):
    record_heartbeat(session)
    advance_time(32)

    assert api.request_join_token(viewer, session).json["code"] == "live_session_failed"


def test_late_heartbeat_does_not_reactivate_a_session(advance_time, api, viewer, session):
    record_heartbeat(session)
    advance_time(32)

    record_heartbeat(session)

    assert get_listed_session(api, viewer) is None


def test_beat_task_marks_an_abandoned_session_failed(advance_time, session):
    advance_time(32)

    fail_abandoned_live_sessions()

    assert get_stored_state(session) == "failed"


def test_beat_task_leaves_an_ended_session_ended(advance_time, api, driver, session):
    api.end_session(driver, session)
    advance_time(32)

    fail_abandoned_live_sessions()

    assert get_stored_state(session) == "ended"


def test_beat_task_is_scheduled(app):
    assert fail_abandoned_live_sessions.name in celery_app.conf.beat_schedule
