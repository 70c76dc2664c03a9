import { Appearance, BackHandler, TextInput } from 'react-native';

import { createObservable } from '../../src/core/state/observable';

type BackListener = () => boolean | null | undefined;

const backListeners = new Set<BackListener>();

/** Calls the newest listener first, until one handles the press. */
function pressBackButton(): void {
  [...backListeners].reverse().some(listener => listener());
}

/**
 * react-native-web gives each useColorScheme its own DOM listener and replaces it on every render,
 * so a component misses a change when an earlier listener makes it render.
 */
function shareAppearanceListener(): void {
  const appearance = createObservable({
    colorScheme: Appearance.getColorScheme(),
  });
  Appearance.addChangeListener(appearance.setValue);
  Object.assign(Appearance, {
    addChangeListener: (listener: () => void) => ({
      remove: appearance.subscribe(listener),
    }),
  });
}

/** Adds the parts of React Native that the app uses and react-native-web lacks. */
export function installReactNativePolyfills(): void {
  shareAppearanceListener();
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    },
  });
  window.addEventListener(
    'keydown',
    event => event.key === 'Escape' && pressBackButton(),
    { capture: true },
  );
}
