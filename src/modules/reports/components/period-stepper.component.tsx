import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import type { PeriodSelection } from '../hooks/use-period-selection.hook';

export function PeriodStepper({
  selection,
}: {
  selection: PeriodSelection;
}): ReactElement {
  const { kind } = selection.period;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        iconSize={20}
        label={`Previous ${kind}`}
        isDisabled={!selection.hasPrevious}
        onPress={selection.selectPrevious}
      />
      <AppText
        aria-live="polite"
        variant="title"
        align="center"
        style={styles.title}
      >
        {selection.title}
      </AppText>
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        label={`Next ${kind}`}
        isDisabled={!selection.hasNext}
        onPress={selection.selectNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the gaps around the row.
  row: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.gap },
  title: { flex: 1 },
});
