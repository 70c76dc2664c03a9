import './panel.css';

import { sumBy } from 'es-toolkit/math';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';

import { useObservable } from '../../src/core/state/use-observable.hook';
import {
  createStoredObservable,
  openBrowserStorage,
} from '../stand-ins/browser-storage';
import { ControlPanel } from './control-panel';
import { ActionButton, Choice, Section } from './inputs';
import { type ConnectedPhone, PhoneFrame } from './phone-frame';

const SCREEN_SIZES = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};
const PANEL_WIDTH_PX = 420;
/** The bezel, caption and margins around one screen. */
const FRAME_MARGIN_PX = { horizontal: 56, vertical: 84 };

const storedLayout = createStoredObservable(
  openBrowserStorage('panel'),
  'layout',
  {
    size: 'large' as keyof typeof SCREEN_SIZES,
    hasSecondPhone: false,
  },
);

function subscribeToResize(onResize: () => void): () => void {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

function Preview(): ReactElement {
  const layout = useObservable(storedLayout);
  const [selectedId, setSelectedId] = useState('1');
  const [isLandscapeById, setIsLandscapeById] = useState<
    Record<string, boolean>
  >({});
  const [phonesById, setPhonesById] = useState<Record<string, ConnectedPhone>>(
    {},
  );

  const { width, height } = SCREEN_SIZES[layout.size];
  const screens = (layout.hasSecondPhone ? ['1', '2'] : ['1']).map(phoneId =>
    isLandscapeById[phoneId]
      ? { phoneId, width: height, height: width }
      : { phoneId, width, height },
  );
  const totalWidth = sumBy(
    screens,
    screen => screen.width + FRAME_MARGIN_PX.horizontal,
  );
  const totalHeight =
    Math.max(...screens.map(screen => screen.height)) +
    FRAME_MARGIN_PX.vertical;
  const scale = useSyncExternalStore(subscribeToResize, () =>
    Math.min(
      1,
      (innerWidth - PANEL_WIDTH_PX) / totalWidth,
      innerHeight / totalHeight,
    ),
  );

  function toggleSecondPhone(): void {
    setSelectedId(layout.hasSecondPhone ? '1' : '2');
    storedLayout.setValue({
      ...layout,
      hasSecondPhone: !layout.hasSecondPhone,
    });
  }

  return (
    <div className="preview">
      <main className="stage">
        <div className="phones" style={{ scale }}>
          {screens.map(screen => (
            <PhoneFrame
              key={screen.phoneId}
              {...screen}
              isSelected={
                layout.hasSecondPhone && screen.phoneId === selectedId
              }
              onChange={phone =>
                setPhonesById(phones => ({
                  ...phones,
                  [screen.phoneId]: phone,
                }))
              }
            />
          ))}
        </div>
      </main>
      <aside
        className="panel"
        aria-label="Control panel"
        style={{ width: PANEL_WIDTH_PX }}
      >
        <header>
          <h1>Clearmile preview</h1>
          {layout.hasSecondPhone && (
            <Choice
              label="Phone"
              options={screens.map(({ phoneId }) => [phoneId, phoneId])}
              value={selectedId}
              onChange={setSelectedId}
            />
          )}
        </header>
        {phonesById[selectedId] && <ControlPanel {...phonesById[selectedId]} />}
        <Section title="Display">
          <Choice
            label="Screen"
            options={[
              ['large', '390 × 844'],
              ['small', '320 × 568'],
            ]}
            value={layout.size}
            onChange={size => storedLayout.setValue({ ...layout, size })}
          />
          <div className="actions">
            <ActionButton
              icon="phone-landscape-outline"
              label="Rotate"
              isPressed={isLandscapeById[selectedId] ?? false}
              onClick={() =>
                setIsLandscapeById({
                  ...isLandscapeById,
                  [selectedId]: !isLandscapeById[selectedId],
                })
              }
            />
            <ActionButton
              icon="copy-outline"
              label="Second phone"
              isPressed={layout.hasSecondPhone}
              onClick={toggleSecondPhone}
            />
          </div>
        </Section>
      </aside>
    </div>
  );
}

export function renderPanel(root: HTMLElement): void {
  createRoot(root).render(<Preview />);
}
