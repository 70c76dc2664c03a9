import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../components';
import {
  type ColorToken,
  createThemedStyles,
  RADIUS,
  useTheme,
} from '../theme';

const PIN_SIZE = 22;

/** The marker is already a disc, so an icon's own circle would hide its symbol. */
const UNCIRCLED_ICONS: Partial<Record<IconName, IconName>> = {
  'alert-circle': 'alert-sharp',
};

interface IconMarkerProps {
  icon: IconName;
  tone: ColorToken;
  size?: number;
}

/** A filled disc with an icon, so that colour is not the only signal. */
export function IconMarker({
  icon,
  tone,
  size = 26,
}: IconMarkerProps): ReactElement {
  const backgroundColor = useTheme().colors[tone];
  return (
    <View
      style={[useStyles().disc, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        name={UNCIRCLED_ICONS[icon] ?? icon}
        size={Math.round(size * 0.58)}
        color="surface"
      />
    </View>
  );
}

export function StartPin(): ReactElement {
  return <IconMarker icon="location" tone="success" size={PIN_SIZE} />;
}

export function EndPin(): ReactElement {
  return <IconMarker icon="flag" tone="text" size={PIN_SIZE} />;
}

/** Its rim stays visible around a marker that covers it. `hasHalo` widens it for a live position. */
export function VehicleMarker({
  hasHalo = false,
}: {
  hasHalo?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.rim, hasHalo && styles.halo]}>
      <View style={hasHalo ? styles.filledVehicle : styles.outlinedVehicle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  rim: {
    padding: 9,
    backgroundColor: tints.primary.border,
    borderRadius: RADIUS.pill,
  },
  halo: { padding: 16 },
  filledVehicle: {
    width: 28,
    height: 28,
    backgroundColor: colors.primary,
    borderColor: colors.onOverlay,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
  },
  outlinedVehicle: {
    width: 17,
    height: 17,
    backgroundColor: colors.onOverlay,
    borderColor: colors.primary,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
  },
}));
