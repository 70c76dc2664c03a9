import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { useStorageState } from '../hooks/use-storage-state.hook';
import {
  describeRemainingTime,
  describeUsage,
} from '../utils/storage-text.util';
import { UsageMeter } from './usage-meter.component';

export function StorageMeter(): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useUnitFormatter();
  const state = useStorageState();
  if (state === null) {
    return null;
  }

  const summary = `${describeUsage(state, formatter)} · ${describeRemainingTime(state)}`;
  const openStorage = (): void => navigation.navigate('Storage');
  return (
    <Card aria-label={`Storage: ${summary}`} onPress={openStorage}>
      <View style={styles.heading}>
        <Icon name="film-outline" color="primary" />
        <AppText variant="title" style={styles.title}>
          Storage
        </AppText>
        <AppText variant="caption">{summary}</AppText>
      </View>
      <UsageMeter state={state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    rowGap: 4,
  },
  title: { flexGrow: 1 },
});
