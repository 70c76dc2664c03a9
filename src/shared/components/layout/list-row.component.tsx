import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useHasWidthForIcons } from '../../hooks/use-has-width-for-icons.hook';
import { SIZE, SPACING, type Tone } from '../../theme';
import { attachUnits } from '../../utils/line-break.util';
import { AppText } from '../base/app-text.component';
import { Icon, type IconName } from '../base/icon.component';
import { IconDisc } from '../base/icon-disc.component';
import { Touchable } from '../base/touchable.component';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  /** Drawn on a disc tinted with `tone`. */
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon disc, for example with a thumbnail. */
  leading?: ReactNode;
  /** Follows the title on its line. */
  titleAccessory?: ReactNode;
  /** Non-interactive content under the subtitle. */
  footer?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control at the end of the row. It is a sibling of the row's target, so screen readers reach both. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A 40-character name fits at 320 pt with 1.3× text. */
const MAX_TITLE_LINE_COUNT = 4;

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  titleAccessory,
  footer,
  trailing,
  action,
  hasChevron = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const hasWidthForIcons = useHasWidthForIcons();
  const iconDisc = icon && (
    <IconDisc icon={icon} tone={isDisabled ? 'neutral' : tone} />
  );
  const content = (
    <>
      {hasWidthForIcons && (leading ?? iconDisc)}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="title"
            numberOfLines={MAX_TITLE_LINE_COUNT}
            color={isDisabled ? 'textMuted' : 'text'}

            style={styles.title}
          >
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {subtitle ? (
          <AppText variant="caption">{attachUnits(subtitle)}</AppText>
        ) : null}
        {footer}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </>
  );
  const contentStyle = [
    styles.content,
    action ? styles.contentBeforeAction : null,
  ];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  contentBeforeAction: { paddingRight: SPACING.small },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingRight: SPACING.gap,
  },
});
