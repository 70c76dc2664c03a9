import type { ReactElement } from 'react';

import type { PermissionName } from '../../src/core/interfaces/permissions.interface';
import type { Manoeuvre } from '../simulation/route';
import { type RouteId, ROUTES } from '../simulation/routes';
import testLogins from '../test-logins.json';
import { ActionButton, Choice, type IconName, Section } from './inputs';
import type { ConnectedPhone } from './phone-frame';

const LOGINS: [keyof typeof testLogins, string, IconName][] = [
  ['driver', 'Driver', 'car-outline'],
  ['viewer', 'Viewer', 'eye-outline'],
  ['fleet', 'Fleet', 'bus-outline'],
];
const MANOEUVRES: [Manoeuvre, string, IconName][] = [
  ['brakeHard', 'Brake hard now', 'alert-circle-outline'],
  ['accelerateHard', 'Accelerate hard', 'flash-outline'],
  ['liftPhone', 'Lift the phone', 'hand-left-outline'],
  ['impact', 'Impact', 'warning-outline'],
];
const CONDITIONS = [
  ['isParked', 'Park', 'pause-circle-outline'],
  ['isGpsLost', 'GPS lost', 'navigate-outline'],
  ['isCameraBroken', 'Camera error', 'videocam-off-outline'],
] as const;
const PERMISSIONS: [PermissionName, string][] = [
  ['location', 'Location'],
  ['backgroundLocation', 'Location always'],
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
];

function LoginSection({ controls, status }: ConnectedPhone): ReactElement {
  return (
    <Section
      title="Test logins"
      hint={`${testLogins.driver.email} · ${testLogins.driver.password}`}
    >
      <div className="actions">
        {LOGINS.map(([name, label, icon]) => (
          <ActionButton
            key={name}
            icon={icon}
            label={label}
            isDisabled={status.settings.connectionType === 'offline'}
            onClick={() =>
              controls.relaunchApp({ credentials: testLogins[name] })
            }
          />
        ))}
      </div>
    </Section>
  );
}

function DriveSection({
  controls,
  status: { settings, isTracking },
}: ConnectedPhone): ReactElement {
  return (
    <Section
      title="Drive"
      hint={isTracking ? 'Driving' : 'Starts when you tap Record'}
    >
      <label className="field">
        <span>Route</span>
        <select
          value={settings.routeId}
          disabled={isTracking}
          onChange={event =>
            controls.updateSettings({ routeId: event.target.value as RouteId })
          }
        >
          {Object.entries(ROUTES).map(([routeId, { label }]) => (
            <option key={routeId} value={routeId}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <Choice
        label="Replay speed"
        options={[0, 1, 5, 10, 30].map(speed => [
          speed,
          speed === 0 ? 'Pause' : `${speed}×`,
        ])}
        value={settings.replaySpeed}
        onChange={replaySpeed => controls.updateSettings({ replaySpeed })}
      />
      <div className="actions two-rows">
        {MANOEUVRES.map(([manoeuvre, label, icon]) => (
          <ActionButton
            key={manoeuvre}
            icon={icon}
            label={label}
            isDisabled={!isTracking}
            onClick={() => controls.queueManoeuvre(manoeuvre)}
          />
        ))}
      </div>
      <div className="actions">
        {CONDITIONS.map(([key, label, icon]) => (
          <ActionButton
            key={key}
            icon={icon}
            label={label}
            isPressed={settings[key]}
            onClick={() => controls.updateSettings({ [key]: !settings[key] })}
          />
        ))}
      </div>
    </Section>
  );
}

function DeviceSection({ controls, status }: ConnectedPhone): ReactElement {
  return (
    <Section title="Device">
      <Choice
        label="Network"
        options={[
          ['wifi', 'Wi-Fi'],
          ['cellular', 'Mobile data'],
          ['offline', 'Offline'],
        ]}
        value={status.settings.connectionType}
        onChange={connectionType => controls.updateSettings({ connectionType })}
      />
      <Choice
        label="Free disk"
        options={[
          [64_000, '64 GB'],
          [800, '800 MB'],
          [250, '250 MB'],
        ]}
        value={status.settings.freeDiskMb}
        onChange={freeDiskMb => controls.updateSettings({ freeDiskMb })}
      />
      <div className="actions">
        <ActionButton
          icon="albums-outline"
          label="Background"
          isPressed={!status.isForeground}
          onClick={() => controls.setForeground(!status.isForeground)}
        />
        <ActionButton
          icon="power-outline"
          label="Kill app"
          onClick={() => controls.relaunchApp()}
        />
        <ActionButton
          icon="trash-outline"
          label="Erase phone"
          onClick={() => controls.relaunchApp({ shouldErase: true })}
        />
      </div>
    </Section>
  );
}

function PermissionSection({ controls, status }: ConnectedPhone): ReactElement {
  return (
    <Section title="Permissions" hint="Ask: allowed when the app requests it">
      {status.openSettingsCount > 0 && (
        <p key={status.openSettingsCount} className="notice" role="status">
          The app opened the system settings. Change a permission here.
        </p>
      )}
      {PERMISSIONS.map(([name, label]) => {
        const isUndecided =
          status.permissions[name] !== status.permissionAnswers[name];
        return (
          <Choice
            key={name}
            label={label}
            options={[
              ['undecided', 'Ask'],
              ['granted', 'Allow'],
              ['denied', 'Deny'],
              ['blocked', 'Block'],
            ]}
            value={isUndecided ? 'undecided' : status.permissions[name]}
            onChange={choice =>
              choice === 'undecided'
                ? controls.setPermission(name, 'denied', 'granted')
                : controls.setPermission(name, choice)
            }
          />
        );
      })}
    </Section>
  );
}

export function ControlPanel(phone: ConnectedPhone): ReactElement {
  return (
    <>
      <LoginSection {...phone} />
      <DriveSection {...phone} />
      <DeviceSection {...phone} />
      <PermissionSection {...phone} />
      <ul className="notifications" aria-label="Shown notifications">
        {phone.status.notifications.map(({ id, title, body }) => (
          <li key={id}>
            <strong>{title}</strong>
            {body}
          </li>
        ))}
      </ul>
    </>
  );
}
