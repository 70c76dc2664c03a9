import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAdapters } from '../../../../core/adapters.context';
import type { ApiSchemas } from '../../../../core/api/api-schemas';
import { useObservable } from '../../../../core/state/use-observable.hook';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';
import { useViewerLinks } from '../../hooks/use-viewer-links.hook';
import type {
  SharedLink,
  ViewerLink,
  ViewerLinkList,
} from '../../repositories/viewer-link.repository';
import {
  describeRevocation,
  describeSharedLinkRemoval,
  type LinkRemoval,
} from '../../utils/link-removal.util';

type OpenSheet =
  | { type: 'invite' }
  | { type: 'driver'; link: SharedLink }
  | { type: 'removal'; removal: LinkRemoval };

export interface LiveViewModel {
  user: ApiSchemas['User'];
  links: ViewerLinkList | undefined;
  refreshFailure: 'offline' | 'unreachable' | null;
  sheet: OpenSheet | null;
  closeSheet(): void;
  openInviteSheet(): void;
  openDriverSheet(link: SharedLink): void;
  confirmRevocation(link: ViewerLink): void;
  confirmSharedLinkRemoval(link: SharedLink): void;
  openWatchScreen(link: SharedLink): void;
  openEmailVerification(): void;
}

export function useLiveViewModel(): LiveViewModel {
  const navigation = useNavigation();
  const connectionType = useObservable(useAdapters().network.connectionType);
  const { data, dataUpdatedAt, errorUpdatedAt } =
    useViewerLinks(useIsFocused());
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  // Without data, `isError` resets at each poll; the timestamps do not.
  const serverFailure = errorUpdatedAt > dataUpdatedAt ? 'unreachable' : null;

  return {
    user: useCurrentUser(),
    links: data,
    refreshFailure: connectionType === 'offline' ? 'offline' : serverFailure,
    sheet,
    closeSheet: () => setSheet(null),
    openInviteSheet: () => setSheet({ type: 'invite' }),
    openDriverSheet: link => setSheet({ type: 'driver', link }),
    confirmRevocation: link =>
      setSheet({ type: 'removal', removal: describeRevocation(link) }),
    confirmSharedLinkRemoval: link =>
      setSheet({ type: 'removal', removal: describeSharedLinkRemoval(link) }),
    openWatchScreen(link) {
      setSheet(null);
      navigation.navigate('LiveWatch', { linkId: link.id });
    },
    openEmailVerification: () => navigation.navigate('VerifyEmail'),
  };
}
