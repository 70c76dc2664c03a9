"""An aiosmtpd handler that prints each mail and appends it to DATA_DIRECTORY/mail.jsonl."""

import json
import os
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailSink:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        subject, body = message["Subject"], message.get_content()
        with Path(os.environ["DATA_DIRECTORY"], "mail.jsonl").open("a") as mail_log:
            for recipient in envelope.rcpt_tos:
                print(f"To: {recipient}\nSubject: {subject}\n\n{body}")
                mail = {"recipient": recipient, "subject": subject, "body": body}
                print(json.dumps(mail), file=mail_log)
        return "250 OK"
