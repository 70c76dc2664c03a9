from uuid import uuid4

FRAME = {"jpeg": b"\xff\xd8" + bytes(13_000), "width": 640, "height": 360, "timestampMs": 1}
TELEMETRY = {"speedKmh": 64.0, "lat": 51.5, "lng": -0.1, "cameraState": "on", "timestampMs": 1}


class LiveApi:
    """The live routes, called as a given account."""

    def __init__(self, client):
        self._client = client

    def invite_viewer(self, driver, email):
        return self._client.post("/viewer-links", json={"email": email}, headers=driver.headers)

    def create_pending_link(self, driver, viewer):
        return self.invite_viewer(driver, viewer.email).json["link"]["id"]

    def create_accepted_link(self, driver, viewer):
        link_id = self.create_pending_link(driver, viewer)
        self.accept_link(viewer, link_id)
        return link_id

    def accept_link(self, account, link_id):
        return self._client.post(f"/viewer-links/{link_id}/acceptance", headers=account.headers)

    def delete_link(self, account, link_id):
        return self._client.delete(f"/viewer-links/{link_id}", headers=account.headers)

    def list_links(self, account):
        return self._client.get("/viewer-links", headers=account.headers).json

    def start_session(self, driver):
        trip = {"tripId": uuid4(), "vehicleId": uuid4(), "vehicleName": "Work van"}
        return self._client.post("/live-sessions", json=trip, headers=driver.headers).json

    def end_session(self, account, session):
        return self._client.delete(f"/live-sessions/{session['id']}", headers=account.headers)

    def request_join_token(self, account, session):
        path = f"/live-sessions/{session['id']}/join-tokens"
        return self._client.post(path, headers=account.headers)
