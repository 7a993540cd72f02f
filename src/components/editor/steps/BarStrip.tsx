import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Playhead } from '@/src/components/primitives/Playhead';
import { convertMsToSteps } from '@/src/recording/steps/stepGrid';
import { BEATS_PER_BAR } from '@/src/synth/musicalTime';
import { createStylesHook } from '@/src/theme/createStylesHook';

import type { EditorPlayback } from '../useEditorPlayback';

type Props = { barIndex: number; barCount: number; bpm: number; playback: EditorPlayback };

/** Shows where the bar on screen and the playhead are in the whole sequence. */
export function BarStrip({ barIndex, barCount, bpm, playback }: Props): ReactElement {
  const styles = useStyles();
  const barPercent = 100 / barCount;
  const getPlayheadFraction = (): number =>
    convertMsToSteps(playback.getPositionMs(), '1/4', bpm) / (barCount * BEATS_PER_BAR);

  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.bar, { left: `${barIndex * barPercent}%`, width: `${barPercent}%` }]} />
      {playback.isPlaying && <Playhead getFraction={getPlayheadFraction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { height: 6, backgroundColor: colors.control, overflow: 'hidden' },
  bar: { height: '100%', minWidth: 4, backgroundColor: colors.track },
}));
