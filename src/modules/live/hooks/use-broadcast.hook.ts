import { useObservableSelector } from '../../../core/state/use-observable.hook';
import type {
  BroadcastState,
  BroadcastTrip,
} from '../interfaces/broadcast.interface';
import { useLiveServices } from '../live.context';

interface BroadcastControl {
  status: BroadcastState['status'];
  toggleBroadcast(trip: BroadcastTrip): void;
}

export function useBroadcast(): BroadcastControl {
  const { broadcast } = useLiveServices();
  const status = useObservableSelector(broadcast.state, state => state.status);
  return {
    status,
    toggleBroadcast:
      status === 'off' ? broadcast.startBroadcast : broadcast.stopBroadcast,
  };
}
