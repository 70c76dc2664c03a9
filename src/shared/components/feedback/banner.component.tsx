import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, type Tone, useTheme } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../base/touchable.component';
import { IconButton } from '../buttons/icon-button.component';

interface BannerProps {
  message: string;
  /** A `danger` banner is announced as an alert, and any other as a status. */
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button, marked by `actionLabel` or else by a chevron. */
  onPress?: () => void;
  actionLabel?: string;
  onDismiss?: () => void;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  onPress,
  actionLabel,
  onDismiss,
}: BannerProps): ReactElement {
  const tint = useTheme().tints[tone];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <AppText variant="label" style={[styles.message, { color: tint.text }]}>
          {message}
        </AppText>
        {actionLabel ? (
          <View style={styles.action}>
            <AppText
              variant="label"
              style={[styles.actionLabel, { color: tint.text }]}
            >
              {actionLabel}
            </AppText>
            <Icon name="arrow-forward" size={14} color={tone} />
          </View>
        ) : null}
      </View>
    </>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: tint.bannerBackground, borderColor: tint.border },
      ]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
          {!actionLabel && (
            <Icon name="chevron-forward" size={16} color={tone} />
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color={tone}
          iconSize={18}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 4 },
  message: { fontWeight: '500' },
  action: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  actionLabel: { flexShrink: 1, fontSize: 14, fontWeight: '800' },
});
