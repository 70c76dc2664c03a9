import type { ApiClient } from '../../core/api/api-client';
import type { Adapters } from '../../core/interfaces/adapters.interface';
import type { BroadcastService } from './interfaces/broadcast.interface';
import type { RelaySocketFactory } from './interfaces/relay.interface';
import type { WatchService } from './interfaces/watch.interface';
import { createLiveSessionRepository } from './repositories/live-session.repository';
import { openRelaySocket } from './repositories/relay-socket.repository';
import {
  createViewerLinkRepository,
  type ViewerLinkRepository,
} from './repositories/viewer-link.repository';
import { createBroadcastService } from './services/broadcast.service';
import { notifyOfBackgroundFailures } from './services/failure-notification.service';
import type { RelayDependencies } from './services/relay-connection.service';
import { createWatchService } from './services/watch.service';

interface LiveDependencies {
  adapters: Adapters;
  api: Pick<ApiClient, 'http'>;
}

export interface LiveServices {
  broadcast: BroadcastService;
  viewerLinks: ViewerLinkRepository;
  createWatch(): WatchService;
}

export function createLiveServices(
  { adapters, api }: LiveDependencies,
  openSocket: RelaySocketFactory = openRelaySocket,
): LiveServices {
  const relay: RelayDependencies = {
    sessions: createLiveSessionRepository(api.http),
    network: adapters.network,
    openSocket: joinToken => openSocket(adapters.config.relayUrl, joinToken),
  };
  const broadcast = createBroadcastService(relay);
  notifyOfBackgroundFailures(broadcast, adapters);
  return {
    broadcast,
    viewerLinks: createViewerLinkRepository(api.http),
    createWatch: () => createWatchService(relay),
  };
}
