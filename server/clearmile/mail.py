from smtplib import SMTPRecipientsRefused

from flask_mail import Message

from clearmile.extensions import mail
from clearmile.task_queue import celery_app, enqueue_task


@celery_app.task(
    autoretry_for=(OSError,),
    dont_autoretry_for=(SMTPRecipientsRefused,),
    retry_backoff=5,
    max_retries=8,
    # Flask-Mail opens its SMTP connection without a timeout.
    time_limit=60,
)
def send_mail(recipient: str, subject: str, body: str) -> None:
    mail.send(Message(recipients=[recipient], subject=subject, body=body))


def queue_mail(*, recipient: str, subject: str, body: str) -> bool:
    """Queue a plain-text mail. Return False if Redis is unreachable."""
    single_line_subject = " ".join(subject.split())
    return enqueue_task(send_mail, recipient, single_line_subject, body)
