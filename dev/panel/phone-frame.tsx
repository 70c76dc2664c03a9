import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { PhoneControls, PhoneStatus } from '../phone/phone-controls';

export interface ConnectedPhone {
  controls: PhoneControls;
  status: PhoneStatus;
}

interface PhoneFrameProps {
  phoneId: string;
  width: number;
  height: number;
  isSelected: boolean;
  /** Called after each launch and each change of status. */
  onChange(phone: ConnectedPhone): void;
}

export function PhoneFrame({
  phoneId,
  width,
  height,
  isSelected,
  onChange,
}: PhoneFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    const frame = frameRef.current!;
    function connectPhone(): void {
      const controls = frame.contentWindow!.phone!;
      reportChange({ controls, status: controls.getStatus() });
      controls.subscribeToStatus(status => reportChange({ controls, status }));
    }
    frame.addEventListener('phonelaunch', connectPhone);
    return () => frame.removeEventListener('phonelaunch', connectPhone);
  }, []);

  return (
    <figure className="phone" aria-current={isSelected}>
      <div
        className="bezel"
        data-notch={Math.min(width, height) > 320}
        data-landscape={width > height}
      >
        <iframe
          ref={frameRef}
          title={`Phone ${phoneId}`}
          src={`/?phone=${phoneId}&insets`}
          width={width}
          height={height}
        />
      </div>
      <figcaption>Phone {phoneId}</figcaption>
    </figure>
  );
}
