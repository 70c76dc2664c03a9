import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Touchable } from '../base/touchable.component';

interface CardProps extends PropsWithChildren {
  /** False lets `children` reach the border, as rows, maps and video do. */
  isPadded?: boolean;
  onPress?: () => void;
  /** Accessible name of a pressable card; its text content by default. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  isPadded = true,
  onPress,
  'aria-label': accessibleName,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListCardItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive items look like a `ListCard`. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
}: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  padded: { gap: SPACING.gap, padding: SPACING.card },
  divider: { height: 1, backgroundColor: colors.border },
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
