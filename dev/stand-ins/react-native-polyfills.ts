import { BackHandler, TextInput } from 'react-native';

type BackListener = () => boolean | null | undefined;

const backListeners = new Set<BackListener>();

/** Calls the newest listener first, until one handles the press. */
function pressBackButton(): void {
  [...backListeners].reverse().some(listener => listener());
}

/** Adds the parts of React Native that the app uses and react-native-web lacks. */
export function installReactNativePolyfills(): void {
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
