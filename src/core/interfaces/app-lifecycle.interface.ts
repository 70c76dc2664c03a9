import type { ReadonlyObservable } from '../state/observable';

export interface AppLifecycle {
  isForeground: ReadonlyObservable<boolean>;
}
