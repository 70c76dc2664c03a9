import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme';
import { AppText } from '../base/app-text.component';
import type { IconName } from '../base/icon.component';
import { IconDisc } from '../base/icon-disc.component';
import { Button } from '../buttons/button.component';
import { Card } from '../layout/card.component';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="header" align="center">
          {title}
        </AppText>
        <AppText variant="bodySmall" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} isCompact style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 32 },
  texts: { alignSelf: 'stretch', gap: 6 },
  action: { marginTop: 4 },
});
