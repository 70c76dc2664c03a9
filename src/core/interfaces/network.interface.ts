import type { ReadonlyObservable } from '../state/observable';

/** `cellular` stands for any metered connection, a phone's hotspot included. */
export type ConnectionType = 'wifi' | 'cellular' | 'offline';

export interface Network {
  connectionType: ReadonlyObservable<ConnectionType>;
}
