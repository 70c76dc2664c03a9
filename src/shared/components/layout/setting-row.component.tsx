import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasWidthForIcons } from '../../hooks/use-has-width-for-icons.hook';
import { SIZE, SPACING, type Tone } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../base/touchable.component';
import { ToggleIndicator } from './toggle-indicator.component';

interface SettingLabelProps {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
}

function SettingLabel({
  icon,
  label,
  description,
  tone = 'primary',
  value,
}: SettingLabelProps & { value?: string }): ReactElement {
  const hasWidthForIcons = useHasWidthForIcons();
  return (
    <>
      {hasWidthForIcons && <Icon name={icon} size={21} color={tone} />}
      <View style={styles.texts}>
        <View style={description ? styles.describedLabel : styles.label}>
          <AppText>{label}</AppText>
          {description ? (
            <AppText variant="caption">{description}</AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textMuted" numberOfLines={2}>
            {value}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface SettingRowProps extends SettingLabelProps {
  value?: string;
  /** Without it the row is read-only and has no chevron. */
  onPress?: () => void;
}

export function SettingRow({
  onPress,
  ...labelProps
}: SettingRowProps): ReactElement {
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <SettingLabel {...labelProps} />
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      <SettingLabel {...labelProps} />
    </View>
  );
}

interface ToggleRowProps extends SettingLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function ToggleRow({
  value,
  onChange,
  isDisabled = false,
  ...labelProps
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <SettingLabel {...labelProps} />
      <ToggleIndicator isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  label: { flexShrink: 1 },
  describedLabel: { flexGrow: 1, flexBasis: '55%' },
  // A value that does not fit beside its label moves under it.
  texts: {
    flex: 1,
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  disabled: { opacity: 0.5 },
});
