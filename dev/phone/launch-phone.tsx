import './phone.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { useObservable } from '../../src/core/state/use-observable.hook';
import { addSampleVideo } from '../sample-data/sample-video';
import { blockTrafficWhileOffline } from '../stand-ins/network';
import { installReactNativePolyfills } from '../stand-ins/react-native-polyfills';
import { applySetup } from './apply-setup';
import { createPhoneControls } from './phone-controls';
import { decodeSetup } from './phone-setup';
import {
  createSimulatedPhone,
  erasePhone,
  type SimulatedPhone,
} from './simulated-phone';

function BackgroundOverlay({
  adapters,
}: Pick<SimulatedPhone, 'adapters'>): ReactElement | null {
  const { isForeground } = adapters.appLifecycle;
  return useObservable(isForeground) ? null : (
    <button
      className="background-overlay"
      onClick={() => isForeground.setValue(true)}
    >
      <strong>Clearmile is in the background</strong>
      Tap to return
    </button>
  );
}

/** Two tabs would overwrite each other's storage. The lock is held until the page unloads. */
function acquirePhoneLock(phoneId: string): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request(`clearmile-phone-${phoneId}`, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

export async function launchPhone(
  root: HTMLElement,
  phoneId: string,
): Promise<void> {
  const setup = decodeSetup(location.hash);
  history.replaceState(null, '', location.pathname + location.search);
  document.body.classList.toggle(
    'has-insets',
    new URLSearchParams(location.search).has('insets'),
  );

  root.dataset.message = 'This phone is open in another tab.';
  await acquirePhoneLock(phoneId);
  root.dataset.message = 'Preparing the phone…';

  if (setup.shouldErase) {
    await erasePhone(phoneId);
  }
  const phone = await createSimulatedPhone(phoneId);
  const controls = createPhoneControls(phone);
  installReactNativePolyfills();
  blockTrafficWhileOffline(phone.adapters.network);
  try {
    await Promise.all([
      applySetup(phone, setup),
      document.fonts.load('1em Roboto'),
      document.fonts.load('1em Ionicons'),
    ]);
  } catch (error) {
    root.dataset.message = `The set-up failed: ${error}. Reload to skip it.`;
    throw error;
  }

  delete root.dataset.message;
  createRoot(root).render(
    <>
      <App adapters={addSampleVideo(phone.adapters)} />
      <BackgroundOverlay adapters={phone.adapters} />
    </>,
  );
  window.phone = controls;
  window.frameElement?.dispatchEvent(new Event('phonelaunch'));
}
