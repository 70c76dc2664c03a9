"""Viewer links: invitation, acceptance and revocation."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, delete, false, func, select
from sqlalchemy.orm import joinedload

from clearmile.auth.models import User
from clearmile.database import begin_write_transaction, db
from clearmile.errors import ApiError
from clearmile.live.models import LinkState, LiveSession, ViewerLink
from clearmile.live.sessions import find_live_sessions
from clearmile.mail import queue_mail
from clearmile.signals import account_deletion_requested

MAX_LINKS_PER_DRIVER = 20

IS_UNREVOKED = ViewerLink.state != LinkState.REVOKED

INVITATION_BODY = """\
{driver_name} ({driver_email}) has invited you to watch their drives live on Clearmile, the \
dashcam app. You will see the road, their speed and their position, only while they choose to be \
live.

To accept:

1. Open the Clearmile app, or install it on your phone.
2. Sign in as {viewer_email}. If you are new, create an account with this address and verify it.
3. Open the Live tab and tap Accept.

If you don't know the sender, you can ignore this email.
"""


@dataclass(frozen=True)
class SharedLink:
    link: ViewerLink
    live_session: LiveSession | None


def build_recipient_condition(user: User) -> ColumnElement[bool]:
    """Anyone can register any address, so only a verified one receives its links."""
    return ViewerLink.viewer_email == user.email if user.is_email_verified else false()


def get_link(link_id: UUID, condition: ColumnElement[bool]) -> ViewerLink:
    link = db.session.scalar(select(ViewerLink).where(ViewerLink.id == link_id, condition))
    if link is None:
        raise ApiError(404, "viewer_link_not_found", "This invitation is no longer available.")
    return link


def list_driver_links(driver_id: UUID) -> list[ViewerLink]:
    query = select(ViewerLink).where(ViewerLink.driver_id == driver_id, IS_UNREVOKED)
    return list(db.session.scalars(query.order_by(ViewerLink.created_at)))


def count_accepted_viewers(driver_id: UUID) -> int:
    query = select(func.count()).where(
        ViewerLink.driver_id == driver_id, ViewerLink.state == LinkState.ACCEPTED
    )
    return db.session.scalars(query).one()


def list_shared_links(viewer: User) -> list[SharedLink]:
    """Return the links addressed to `viewer`. Only an accepted one reveals a live session."""
    links = db.session.scalars(
        select(ViewerLink)
        .options(joinedload(ViewerLink.driver))
        .where(build_recipient_condition(viewer), IS_UNREVOKED)
        .order_by(ViewerLink.created_at)
    ).all()
    sessions_by_driver_id = find_live_sessions(
        [link.driver_id for link in links if link.state == LinkState.ACCEPTED]
    )
    return [SharedLink(link, sessions_by_driver_id.get(link.driver_id)) for link in links]


def create_pending_link(driver: User, viewer_email: str) -> ViewerLink:
    if viewer_email == driver.email:
        message = "This is your own email. Enter your viewer's."
        raise ApiError(409, "own_email", message, {"email": [message]})
    begin_write_transaction()
    links = list_driver_links(driver.id)
    if any(link.viewer_email == viewer_email for link in links):
        message = "You have already invited this email."
        raise ApiError(409, "already_invited", message, {"email": [message]})
    if len(links) >= MAX_LINKS_PER_DRIVER:
        message = f"You can have up to {MAX_LINKS_PER_DRIVER} viewers. Revoke one to add another."
        raise ApiError(409, "too_many_viewers", message)
    link = ViewerLink(driver_id=driver.id, viewer_email=viewer_email)
    db.session.add(link)
    db.session.commit()
    return link


def queue_invitation_mail(link: ViewerLink) -> bool:
    """Return False if Redis is unreachable. A beat task then sends the mail later."""
    single_line_name = " ".join(link.driver.display_name.split())
    is_queued = queue_mail(
        recipient=link.viewer_email,
        subject=f"{single_line_name} invited you to watch their drives on Clearmile",
        body=INVITATION_BODY.format(
            driver_name=single_line_name,
            driver_email=link.driver.email,
            viewer_email=link.viewer_email,
        ),
    )
    link.is_mail_deferred = not is_queued
    db.session.commit()
    return is_queued


def accept_link(link_id: UUID, viewer: User) -> None:
    if not viewer.is_email_verified:
        raise ApiError(403, "email_unverified", "Verify your email to accept invitations.")
    # The write lock keeps a concurrent revocation from being overwritten.
    begin_write_transaction()
    link = get_link(link_id, build_recipient_condition(viewer) & IS_UNREVOKED)
    link.state = LinkState.ACCEPTED
    link.viewer_id = viewer.id
    db.session.commit()


def revoke_link(link_id: UUID, user: User) -> None:
    """Revoke a link on behalf of its driver or its recipient."""
    link = get_link(link_id, (ViewerLink.driver_id == user.id) | build_recipient_condition(user))
    link.state = LinkState.REVOKED
    db.session.commit()


@account_deletion_requested.connect
def delete_live_records(user: User) -> None:
    db.session.execute(delete(LiveSession).where(LiveSession.driver_id == user.id))
    db.session.execute(
        delete(ViewerLink).where(
            (ViewerLink.driver_id == user.id) | (ViewerLink.viewer_email == user.email)
        )
    )
