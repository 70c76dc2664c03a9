import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '../../../shared/components';

interface TitledCardProps extends PropsWithChildren {
  title: string;
  badge?: ReactNode;
}

export function TitledCard({
  title,
  badge,
  children,
}: TitledCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        {badge}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});
