import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../base/app-text.component';

/** Explanatory paragraphs, as one row of a `ListCard`. */
export function CardNotes({
  notes,
}: {
  notes: readonly string[];
}): ReactElement {
  return (
    <View style={styles.notes}>
      {notes.map(note => (
        <AppText key={note} variant="caption">
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
});
