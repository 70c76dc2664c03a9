import ssl
import subprocess
from mailbox import Maildir
from unittest.mock import Mock

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from flask_mail import Connection

from clearmile.mail import queue_mail, send_mail
from tests.processes import find_free_port

MAIL = {"recipient": "viewer@example.com", "subject": "Subject", "body": "Text"}
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost"
    " -keyout key.pem -out certificate.pem"
)


def test_line_breaks_in_a_subject_stay_text(outbox):
    queue_mail(**MAIL | {"subject": "Van 2\r\nBcc: x@example.com"})

    assert outbox[0].subject == "Van 2 Bcc: x@example.com"


@pytest.mark.usefixtures("app")
def test_sending_is_retried_while_the_smtp_server_is_down(monkeypatch):
    send_message = Mock(side_effect=[ConnectionRefusedError, None])
    monkeypatch.setattr(Connection, "send", send_message)

    queue_mail(**MAIL)

    assert send_message.call_count == 2


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for localhost, beside its key.pem."""
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True)
    return directory / "certificate.pem"


@pytest.fixture(params=["tls", "ssl"])
def tls_inbox(request, app, certificate_path, tmp_path, monkeypatch):
    """The inbox of an SMTP server that the app reaches with MAIL_USE_TLS or MAIL_USE_SSL."""
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    port = find_free_port()
    for name, value in {"server": "localhost", "port": port, "suppress": False}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    monkeypatch.setattr(app.extensions["mail"], f"use_{request.param}", True)
    controller = Controller(
        Mailbox(tmp_path / "inbox"), "127.0.0.1", port, **{f"{request.param}_context": context}
    )
    controller.start()
    yield Maildir(tmp_path / "inbox")
    controller.stop()


def test_mail_reaches_a_server_with_a_trusted_certificate(tls_inbox, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail(**MAIL)

    assert len(tls_inbox) == 1


@pytest.mark.usefixtures("tls_inbox")
def test_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(**MAIL)


@pytest.mark.usefixtures("tls_inbox")
def test_certificate_for_another_host_name_is_refused(app, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    monkeypatch.setattr(app.extensions["mail"], "server", "127.0.0.1")

    with pytest.raises(ssl.SSLCertVerificationError, match="mismatch"):
        send_mail(**MAIL)
