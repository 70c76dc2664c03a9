import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SIZE, SPACING } from '../../theme';
import { AppText } from '../base/app-text.component';
import {
  IconButton,
  type IconButtonProps,
} from '../buttons/icon-button.component';

export interface ScreenHeaderProps {
  /** Without it the header has no bar: it only clears the status bar and holds the back button. */
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  actions?: readonly IconButtonProps[];
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label="Back"
      iconSize={24}
      onPress={navigation.goBack}
    />
  );
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  actions = [],
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const hasTitle = title !== undefined;
  return (
    <View
      style={[
        hasTitle && styles.bar,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {(hasTitle || hasBackButton) && (
        <View style={styles.content}>
          {hasBackButton && <BackButton />}
          <View
            style={[styles.titles, hasBackButton && styles.titlesAfterButton]}
          >
            {title ? (
              <AppText role="heading" variant="header" numberOfLines={1}>
                {title}
              </AppText>
            ) : null}
            {subtitle ? (
              <AppText variant="caption" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions.map(action => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACING.small,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.gap, paddingVertical: 6 },
  titlesAfterButton: { paddingLeft: 6 },
}));
