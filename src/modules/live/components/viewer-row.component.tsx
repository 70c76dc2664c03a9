import type { ReactElement } from 'react';

import { ListRow, TextButton } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/use-today.hook';
import { formatRelativeDate } from '../../../shared/utils/date-format.util';
import { toLocalDate } from '../../../shared/utils/local-date.util';
import type { ViewerLink } from '../repositories/viewer-link.repository';

const LINE_BREAK_OPPORTUNITY = '\u200B';

interface ViewerRowProps {
  link: ViewerLink;
  onRevoke(link: ViewerLink): void;
}

export function ViewerRow({ link, onRevoke }: ViewerRowProps): ReactElement {
  const invitationDate = formatRelativeDate(
    toLocalDate(link.createdAt),
    useToday(),
  ).replace(/Today|Yesterday/, dayName => dayName.toLowerCase());
  const isAccepted = link.state === 'accepted';
  return (
    <ListRow
      icon={isAccepted ? 'person-outline' : 'mail-outline'}
      tone={isAccepted ? 'success' : 'warning'}
      title={link.viewerEmail.replace('@', `${LINE_BREAK_OPPORTUNITY}@`)}
      subtitle={isAccepted ? 'Accepted' : `Pending · invited ${invitationDate}`}
      action={
        <TextButton
          label="Revoke"
          aria-label={`Revoke ${link.viewerEmail}`}
          tone="danger"
          onPress={() => onRevoke(link)}
        />
      }
    />
  );
}
