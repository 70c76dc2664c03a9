from unittest.mock import Mock

import pytest

from clearmile.extensions import mail
from clearmile.mail import queue_mail


def test_line_breaks_in_a_subject_stay_text(outbox):
    queue_mail(recipient="viewer@example.com", subject="Van 2\r\nBcc: x@example.com", body="Text")

    assert outbox[0].subject == "Van 2 Bcc: x@example.com"


@pytest.mark.usefixtures("app")
def test_sending_is_retried_while_the_smtp_server_is_down(monkeypatch):
    send_message = Mock(side_effect=[ConnectionRefusedError, None])
    monkeypatch.setattr(mail, "send", send_message)

    queue_mail(recipient="viewer@example.com", subject="Subject", body="Text")

    assert send_message.call_count == 2
