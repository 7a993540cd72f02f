import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Playhead } from '@/src/components/primitives/Playhead';
import { Touchable } from '@/src/components/primitives/Touchable';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { BEATS_PER_BAR, convertFramesToBeats } from '@/src/synth/musicalTime';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { RATE_OPTIONS } from './labOptions';
import { MovementCurve, RATE_LABEL_HEIGHT_PT } from './MovementCurve';

type Props = {
  recipe: BassRecipe;
  selectedBeatIndex: number | null;
  isPlaying: boolean;
  getPositionFrame(): number;
  onPressBeat(beatIndex: number): void;
};

/** Shows the movement over a button for each beat. More than a bar is split into two rows. */
export function PatternLane({
  recipe: { beats, character, bpm },
  selectedBeatIndex,
  isPlaying,
  getPositionFrame,
  onPressBeat,
}: Props): ReactElement {
  const styles = useStyles();
  const beatsPerRow = Math.max(BEATS_PER_BAR, Math.ceil(beats.length / 2));
  const getPositionBeat = (): number => convertFramesToBeats(getPositionFrame(), bpm);

  return (
    <View style={styles.lane}>
      {chunk(range(beats.length), beatsPerRow).map((beatIndexes) => (
        <View key={beatIndexes[0]} style={styles.row}>
          <MovementCurve
            beats={beats}
            character={character}
            startBeat={beatIndexes[0]}
            beatCount={beatIndexes.length}
          />
          {beatIndexes.map((beatIndex) => {
            const { label } = RATE_OPTIONS[beats[beatIndex].rate];
            return (
              <Touchable
                key={beatIndex}
                accessibilityLabel={`Beat ${beatIndex + 1}, ${label}`}
                accessibilityHint="Chooses this beat for a change of speed"
                style={[styles.beat, beatIndex !== beatIndexes[0] && styles.beatLine]}
                onPress={() => onPressBeat(beatIndex)}>
                <AppText variant="caption" color="secondaryText" style={styles.rate}>
                  {label}
                </AppText>
                {beatIndex === selectedBeatIndex && <View style={styles.selection} />}
              </Touchable>
            );
          })}
          {isPlaying && (
            <Playhead
              getFraction={() => (getPositionBeat() - beatIndexes[0]) / beatIndexes.length}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  lane: { flexGrow: 1, gap: 2 },
  row: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    backgroundColor: colors.inset,
  },
  beat: { flex: 1, minWidth: 0, justifyContent: 'flex-end' },
  beatLine: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  rate: { height: RATE_LABEL_HEIGHT_PT - 2, textAlign: 'center' },
  selection: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.selection },
}));
