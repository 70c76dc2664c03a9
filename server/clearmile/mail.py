import ssl
from smtplib import SMTP, SMTP_SSL, SMTPRecipientsRefused

from flask import current_app
from flask_mail import Connection, Message

from clearmile.task_queue import celery_app, enqueue_task

SMTP_TIMEOUT_S = 30


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> SMTP:
        settings = self.mail
        context = ssl.create_default_context()
        host = (
            SMTP_SSL(settings.server, settings.port, timeout=SMTP_TIMEOUT_S, context=context)
            if settings.use_ssl
            else SMTP(settings.server, settings.port, timeout=SMTP_TIMEOUT_S)
        )
        if settings.use_tls:
            host.starttls(context=context)
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host


@celery_app.task(
    autoretry_for=(OSError,),
    dont_autoretry_for=(SMTPRecipientsRefused,),
    retry_backoff=5,
    max_retries=8,
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(recipients=[recipient], subject=subject, body=body))


def queue_mail(*, recipient: str, subject: str, body: str) -> bool:
    """Queue a plain-text mail. Return False if Redis is unreachable."""
    single_line_subject = " ".join(subject.split())
    return enqueue_task(send_mail, recipient, single_line_subject, body)
