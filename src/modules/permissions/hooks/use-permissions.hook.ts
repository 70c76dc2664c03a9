import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../../core/adapters.context';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../core/interfaces/permissions.interface';
import { useFailureHandler } from '../../../shared/hooks/use-failure-handler.hook';
import {
  checkPermissions,
  type PermissionStatuses,
  requestWithPrerequisite,
} from '../services/permission.service';

interface PermissionControls {
  /** Undefined until the first check completes. Checked again on each return to the foreground. */
  statuses: PermissionStatuses | undefined;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): void;
}

const QUERY_KEY = ['permissions'];

export function usePermissions(): PermissionControls {
  const { permissions } = useAdapters();
  const queryClient = useQueryClient();
  const handleSettingsFailure = useFailureHandler(
    "Couldn't open your phone's settings. Open them from the home screen and choose Clearmile.",
  );
  const getKnownStatuses = (): PermissionStatuses | undefined =>
    queryClient.getQueryData(QUERY_KEY);
  const { data: statuses } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => checkPermissions(permissions, getKnownStatuses()),
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const results = await requestWithPrerequisite(permissions, name);
    const updatedStatuses = {
      ...(await checkPermissions(permissions, getKnownStatuses())),
      ...results,
    };
    // Closing the system prompt starts a check that does not know `results`.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, updatedStatuses);
    return updatedStatuses[name];
  }

  return {
    statuses,
    requestPermission,
    openSettings: () => permissions.openSettings().catch(handleSettingsFailure),
  };
}
