import type {
  SharedLink,
  ViewerLink,
} from '../repositories/viewer-link.repository';

/** The texts that confirm deleting one link. */
export interface LinkRemoval {
  linkId: string;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
}

export function describeRevocation(link: ViewerLink): LinkRemoval {
  return link.state === 'accepted'
    ? {
        linkId: link.id,
        title: 'Revoke access?',
        message: `${link.viewerEmail} is disconnected at once, and can't watch again unless you send a new invitation.`,
        confirmLabel: 'Revoke access',
        successMessage: 'Access revoked',
      }
    : {
        linkId: link.id,
        title: 'Revoke invitation?',
        message: `${link.viewerEmail} will no longer be able to accept it.`,
        confirmLabel: 'Revoke invitation',
        successMessage: 'Invitation revoked',
      };
}

export function describeSharedLinkRemoval(link: SharedLink): LinkRemoval {
  const message = `You won't be able to watch ${link.driverName} (${link.driverEmail}) unless they invite you again.`;
  return link.state === 'accepted'
    ? {
        linkId: link.id,
        title: 'Leave this driver?',
        message,
        confirmLabel: 'Leave',
        successMessage: `You are no longer a viewer of ${link.driverName}`,
      }
    : {
        linkId: link.id,
        title: 'Decline invitation?',
        message,
        confirmLabel: 'Decline invitation',
        successMessage: 'Invitation declined',
      };
}
