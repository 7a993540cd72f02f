import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clearSequence } from '@/src/actions/clearSequence';
import { ensureCurrentSequence } from '@/src/actions/createSequence';
import { Icon } from '@/src/components/primitives/Icon';
import { useApp } from '@/src/hooks/useApp';
import { useDeferredStore } from '@/src/hooks/useDeferredStore';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useCurrentSequence } from '@/src/hooks/useLibrary';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS } from '@/src/theme/tokens';

import { TransportButton } from './TransportButton';

export function TransportBar(): ReactElement {
  const app = useApp();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const sequence = useCurrentSequence();
  const status = useDeferredStore(app.transport, (state) => state.status);
  const hasLayers = sequence !== undefined && sequence.layers.length > 0;
  const isRecording = status === 'recording' || (status === 'countingIn' && !hasLayers);
  const isOverdubbing = status === 'overdubbing' || (status === 'countingIn' && hasLayers);

  function startTake(): void {
    app.transport.record(ensureCurrentSequence(app));
    playHaptic('medium');
  }

  function playSequence(): void {
    if (sequence && sequence.lengthMs > 0) {
      app.transport.play(sequence);
    } else if (status === 'stopped') {
      app.toasts.showToast('Nothing to play yet. Press Record and hit some pads.');
    }
  }

  return (
    <View style={styles.bar}>
      <TransportButton label="Record" fill={isRecording ? 'dangerFill' : null} onPress={startTake}>
        <View style={styles.recordDisc}>
          <View style={styles.recordRing} />
        </View>
      </TransportButton>
      <TransportButton
        label="Overdub"
        fill={isOverdubbing ? 'dangerFill' : null}
        onPress={startTake}>
        <Icon name="layers" size={24} color={isOverdubbing ? 'onFill' : 'danger'} />
      </TransportButton>
      <TransportButton
        label="Play"
        fill={status === 'playing' ? 'accentFill' : null}
        onPress={playSequence}>
        <Icon name="play" size={24} color={status === 'playing' ? 'onFill' : 'text'} />
      </TransportButton>
      <TransportButton label="Stop" onPress={() => app.transport.stop()}>
        <Icon name="stop" size={24} />
      </TransportButton>
      <TransportButton
        label="Clear"
        disabled={!sequence?.lengthMs}
        onPress={() => sequence && void clearSequence(app, sequence)}>
        <Icon name="clear" size={24} />
      </TransportButton>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', gap: 6 },
  recordDisc: {
    width: 24,
    height: 24,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.danger,
  },
  recordRing: { flex: 1, borderWidth: 2, borderRadius: RADIUS.round, borderColor: colors.onFill },
}));
