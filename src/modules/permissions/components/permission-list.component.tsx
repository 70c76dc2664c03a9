import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import {
  Icon,
  ListCard,
  ListRow,
  PillButton,
} from '../../../shared/components';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import { PERMISSIONS } from '../constants/permission.constant';
import { usePermissions } from '../hooks/use-permissions.hook';

export function PermissionList(): ReactElement {
  const { statuses, requestPermission, openSettings } = usePermissions();
  const request = useMutation({
    // A permission known as blocked is requested too: the user may have reset it to "Ask every time".
    async mutationFn(name: PermissionName) {
      const wasBlocked = statuses?.[name] === 'blocked';
      const status = await requestPermission(name);
      if (wasBlocked && status === 'blocked') {
        openSettings();
      }
    },
    onError: useFailureHandler("Couldn't ask for that permission. Try again."),
  });

  return (
    <ListCard>
      {PERMISSIONS.map(({ name, icon, title, purpose }) => {
        const isGranted = statuses?.[name] === 'granted';
        const isBlocked = statuses?.[name] === 'blocked';
        return (
          <ListRow
            key={name}
            icon={icon}
            tone={isBlocked ? 'warning' : 'primary'}
            title={title}
            subtitle={
              isBlocked
                ? `${purpose}. Turn it on in your phone's settings.`
                : purpose
            }
            trailing={
              isGranted && (
                <Icon
                  name="checkmark-circle"
                  size={26}
                  color="success"
                  label={`${title} allowed`}
                />
              )
            }
            action={
              !isGranted && (
                <PillButton
                  label={isBlocked ? 'Settings' : 'Allow'}
                  aria-label={`${isBlocked ? 'Settings for' : 'Allow'} ${title.toLowerCase()}`}
                  variant={isBlocked ? 'secondary' : 'primary'}
                  isDisabled={request.isPending}
                  onPress={() => request.mutate(name)}
                />
              )
            }
          />
        );
      })}
    </ListCard>
  );
}
