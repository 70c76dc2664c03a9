import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  AppText,
  ConfirmSheet,
  Icon,
  Touchable,
} from '../../../shared/components';
import { createThemedStyles, SPACING, useTheme } from '../../../shared/theme';
import { usePermissions } from '../../permissions/hooks/use-permissions.hook';
import { StorageWarningBanner } from '../../storage/components/storage-warning-banner.component';
import { useStartTrip } from '../hooks/use-start-trip.hook';

const ICON_SIZE = 30;

/** Starts a trip. A storage warning follows it directly, where it is seen before the trip. */
export function RecordButton(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { openSettings } = usePermissions();
  const {
    phase,
    isDisabled,
    isLocationDenied,
    openRecording,
    dismissLocationDenial,
  } = useStartTrip();
  const label = phase === 'unsaved' ? 'Finish saving trip' : 'Record';
  const contentColor = isDisabled ? 'textSecondary' : 'onPrimary';

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={phase === 'starting'}
        disabled={isDisabled}
        onPress={openRecording}
        style={[styles.button, isDisabled ? styles.disabled : styles.enabled]}
      >
        {phase === 'starting' ? (
          <ActivityIndicator
            aria-hidden
            color={colors.onPrimary}
            style={styles.spinner}
          />
        ) : (
          <Icon name="radio-button-on" size={ICON_SIZE} color={contentColor} />
        )}
        <AppText variant="heading" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {!isDisabled && (
        <StorageWarningBanner onPress={() => navigation.navigate('Storage')} />
      )}
      <ConfirmSheet
        isOpen={isLocationDenied}
        title="Allow location to record"
        message="Clearmile can't record a trip without your precise location. Allow it in your phone's settings, then tap Record again."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onClose={dismissLocationDenial}
        onConfirm={() => {
          dismissLocationDenial();
          openSettings();
        }}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 72,
    paddingHorizontal: SPACING.card,
    borderRadius: 18,
  },
  enabled: {
    backgroundColor: colors.primary,
    boxShadow: `0 6px 14px ${colors.primaryShadow}`,
  },
  disabled: { backgroundColor: colors.border },
  spinner: { width: ICON_SIZE },
  label: { flexShrink: 1, fontSize: 20, fontWeight: '700' },
}));
