import { AppState } from 'react-native';

import type { AppLifecycle } from '../interfaces/app-lifecycle.interface';
import { createObservable } from '../state/observable';

/** iOS's `inactive` state, such as an open Control Centre, counts as foreground: the camera keeps running. */
export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', state =>
    isForeground.setValue(state !== 'background'),
  );
  return { isForeground };
}
