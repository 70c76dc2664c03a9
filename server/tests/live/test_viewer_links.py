import pytest
from sqlalchemy import select

from clearmile.database import db
from clearmile.live import links
from clearmile.live.models import ViewerLink
from tests.accounts import PASSWORD, create_account
from tests.uploads import SyncClient


def test_invitation_normalizes_the_email(api, driver):
    link = api.invite_viewer(driver, " Family@Example.COM ").json["link"]

    assert (link["viewerEmail"], link["state"]) == ("family@example.com", "pending")


def test_invitation_mail_tells_a_newcomer_how_to_accept(api, driver, outbox):
    api.invite_viewer(driver, "family@example.com")

    [message] = outbox
    assert message.recipients == ["family@example.com"]
    assert "create an account with this address" in message.body


def test_driver_name_stays_text_in_the_invitation_mail(api, outbox):
    driver = create_account("van@example.com", display_name="<b>{x}</b>\r\nBcc: a@example.com")

    api.invite_viewer(driver, "family@example.com")

    [message] = outbox
    assert message.subject.startswith("<b>{x}</b> Bcc: a@example.com invited you")
    assert (message.html, message.send_to) == (None, {"family@example.com"})


@pytest.mark.usefixtures("unreachable_broker")
def test_invitation_is_kept_when_its_mail_cannot_be_queued(api, driver):
    response = api.invite_viewer(driver, "family@example.com")

    assert (response.status_code, response.json["isMailQueued"]) == (201, False)


def test_invitation_reaches_an_account_created_later(api, driver):
    api.invite_viewer(driver, "family@example.com")

    [link] = api.list_links(create_account("family@example.com"))["shared"]

    assert (link["driverName"], link["state"]) == ("Driver", "pending")


def test_driver_cannot_invite_their_own_email(api, driver):
    assert api.invite_viewer(driver, driver.email).json["code"] == "own_email"


def test_second_invitation_of_an_email_is_rejected(api, driver, outbox):
    api.invite_viewer(driver, "family@example.com")

    response = api.invite_viewer(driver, "FAMILY@example.com")

    assert (response.json["code"], len(outbox)) == ("already_invited", 1)


def test_link_count_is_limited(api, driver):
    for index in range(links.MAX_LINKS_PER_DRIVER):
        api.invite_viewer(driver, f"viewer{index}@example.com")

    assert api.invite_viewer(driver, "family@example.com").json["code"] == "too_many_viewers"


def test_repeated_mail_to_one_recipient_is_rate_limited(api, driver, viewer):
    for _ in range(3):
        api.delete_link(driver, api.create_pending_link(driver, viewer))

    assert api.invite_viewer(driver, viewer.email).status_code == 429


def test_mail_from_one_driver_is_rate_limited(api, driver):
    for index in range(30):
        link = api.invite_viewer(driver, f"viewer{index}@example.com").json["link"]
        api.delete_link(driver, link["id"])

    assert api.invite_viewer(driver, "family@example.com").status_code == 429


def test_unverified_account_sees_no_invitation(api, driver):
    viewer = create_account("family@example.com", is_email_verified=False)
    api.create_pending_link(driver, viewer)

    assert api.list_links(viewer)["shared"] == []


def test_unverified_account_cannot_accept(api, driver):
    viewer = create_account("family@example.com", is_email_verified=False)

    response = api.accept_link(viewer, api.create_pending_link(driver, viewer))

    assert (response.status_code, response.json["code"]) == (403, "email_unverified")


@pytest.mark.usefixtures("link_id")
def test_driver_sees_the_acceptance(api, driver):
    assert [link["state"] for link in api.list_links(driver)["viewers"]] == ["accepted"]


@pytest.mark.parametrize("caller", ["driver", "other_account"])
def test_only_the_recipient_can_accept(api, driver, viewer, caller, request):
    link_id = api.create_pending_link(driver, viewer)

    assert api.accept_link(request.getfixturevalue(caller), link_id).status_code == 404


@pytest.mark.parametrize("caller", ["driver", "viewer"])
@pytest.mark.parametrize("create_link", ["create_pending_link", "create_accepted_link"])
def test_either_side_removes_the_link_for_both(api, driver, viewer, caller, create_link, request):
    link_id = getattr(api, create_link)(driver, viewer)

    api.delete_link(request.getfixturevalue(caller), link_id)

    assert (api.list_links(driver)["viewers"], api.list_links(viewer)["shared"]) == ([], [])


def test_third_party_cannot_delete_a_link(api, other_account, link_id):
    assert api.delete_link(other_account, link_id).status_code == 404


def test_revocation_is_idempotent(api, driver, link_id):
    api.delete_link(driver, link_id)

    assert api.delete_link(driver, link_id).status_code == 204


def test_revoked_link_cannot_be_accepted(api, driver, viewer, link_id):
    api.delete_link(driver, link_id)

    assert api.accept_link(viewer, link_id).status_code == 404


def test_revoked_viewer_can_be_invited_again(api, driver, viewer, link_id):
    api.delete_link(driver, link_id)

    assert api.invite_viewer(driver, viewer.email).status_code == 201


@pytest.mark.parametrize("caller", ["driver", "viewer"])
def test_account_deletion_removes_a_pending_link(api, client, driver, viewer, caller, request):
    api.create_pending_link(driver, viewer)

    headers = request.getfixturevalue(caller).headers
    client.post("/account/deletion", json={"password": PASSWORD}, headers=headers)

    assert db.session.scalars(select(ViewerLink)).all() == []


@pytest.mark.usefixtures("link_id")
def test_accepted_viewer_reaches_no_trip(client, driver, viewer):
    trip = SyncClient(client, driver).create_trip()
    viewer_client = SyncClient(client, viewer)

    assert viewer_client.send_request("GET", "/trips").json["trips"] == []
    assert viewer_client.pull_changes()["trips"] == []
    assert viewer_client.send_request("GET", f"/trips/{trip['id']}/points").status_code == 404
