import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../../shared/theme';
import type { BlockKind, SegmentBlock } from '../../utils/segment-bar.util';

export const SEGMENT_BAR_HEIGHT = 8;
const BLOCK_SPACING = 2;

const LEGEND_LABELS: Record<Exclude<BlockKind, 'video'>, string> = {
  protected: 'Protected',
  damaged: 'Damaged',
  other_phone: 'On another phone',
  deleted: 'Deleted',
  gap: 'Not recorded',
};

interface SegmentBarProps {
  blocks: SegmentBlock[];
  getX: (timestampMs: number) => number;
  /** Draws plain video paler, for the part that lies ahead of the playhead. */
  isUnplayed?: boolean;
}

export function SegmentBar({
  blocks,
  getX,
  isUnplayed = false,
}: SegmentBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {blocks.map(({ kind, startMs, endMs }) => (
        <View
          key={`${startMs}-${endMs}`}
          style={[
            styles.block,
            styles[kind],
            isUnplayed && kind === 'video' && styles.unplayed,
            {
              left: getX(startMs) + BLOCK_SPACING / 2,
              width: Math.max(
                BLOCK_SPACING,
                getX(endMs) - getX(startMs) - BLOCK_SPACING,
              ),
            },
          ]}
        />
      ))}
    </View>
  );
}

/** Names each kind of block in `blocks`, except plain video. */
export function SegmentLegend({
  blocks,
}: {
  blocks: SegmentBlock[];
}): ReactElement | null {
  const styles = useStyles();
  const kinds = uniq(blocks.map(({ kind }) => kind)).filter(
    kind => kind !== 'video',
  );
  if (kinds.length === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {kinds.map(kind => (
        <View key={kind} style={styles.legendItem}>
          <View style={[styles.swatch, styles[kind]]} />
          <AppText variant="caption">{LEGEND_LABELS[kind]}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  bar: { justifyContent: 'center', height: SEGMENT_BAR_HEIGHT },
  block: {
    position: 'absolute',
    height: SEGMENT_BAR_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  swatch: { width: 14, height: SEGMENT_BAR_HEIGHT, borderRadius: RADIUS.pill },
  video: { backgroundColor: colors.primary },
  unplayed: { backgroundColor: tints.primary.border },
  protected: { backgroundColor: colors.warning },
  damaged: {
    backgroundColor: tints.danger.border,
    borderColor: colors.danger,
    borderWidth: 1.5,
  },
  other_phone: {
    borderColor: colors.primary,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  deleted: { borderColor: colors.textMuted, borderWidth: 1 },
  gap: { height: 2, backgroundColor: colors.toggleTrack },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingBottom: SPACING.gap,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
