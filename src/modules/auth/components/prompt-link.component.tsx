import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TextButton } from '../../../shared/components';

interface PromptLinkProps {
  prompt: string;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PromptLink({
  prompt,
  ...buttonProps
}: PromptLinkProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodySmall" color="textSecondary">
        {prompt}
      </AppText>
      <TextButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
  },
});
