import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { runAction } from '@/src/actions/runAction';
import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { Slider } from '@/src/components/primitives/Slider';
import { useApp } from '@/src/hooks/useApp';
import { useSetting } from '@/src/hooks/useSetting';
import {
  CALIBRATION_CLICK_COUNT,
  createLatencyCalibration,
  type CalibrationState,
} from '@/src/recording/transport/latencyCalibration';
import { MAX_LATENCY_OFFSET_MS } from '@/src/settings/settingsSchema';
import { formatCount } from '@/src/utils/formatters';

type Props = { onClosed(): void };

export function CalibrationSheet({ onClosed }: Props): ReactElement {
  const app = useApp();
  const [calibration] = useState(() => createLatencyCalibration(app.services.engine));
  const state = useStore(calibration);
  const [latencyOffsetMs, setLatencyOffsetMs] = useSetting('latencyOffsetMs');
  const isListening = state.status === 'listening';
  // A gesture, as on the pads, so that the measured delay includes the same input path.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onBegin(() => calibration.addTap());

  useEffect(() => {
    const unsubscribe = calibration.subscribe((result) => {
      if (result.status === 'measured') {
        app.settings.updateSettings({ latencyOffsetMs: result.offsetMs });
      }
    });
    return () => {
      unsubscribe();
      calibration.cancel();
    };
  }, [app, calibration]);

  function startCalibration(): void {
    app.transport.stop();
    void runAction(app, calibration.start);
  }

  return (
    <PanelSheet
      title="Output delay"
      message={`Tap along with ${CALIBRATION_CLICK_COUNT} clicks, on the speakers or headphones that you play with. The delay is then taken out of your overdubs.`}
      onClosed={onClosed}>
      <Button
        label="Start the clicks"
        variant="primary"
        disabled={isListening}
        onPress={startCalibration}
      />
      <GestureDetector gesture={tap}>
        <View collapsable={false}>
          <Button
            label="Tap on each click"
            variant="tinted"
            disabled={!isListening}
            style={styles.tapTarget}
          />
        </View>
      </GestureDetector>
      <AppText
        accessibilityLiveRegion={isListening ? 'none' : 'polite'}
        variant="subtitle"
        color={state.status === 'refused' ? 'dangerText' : 'secondaryText'}
        style={styles.result}>
        {describeCalibration(state)}
      </AppText>
      <Slider
        label="Delay"
        value={latencyOffsetMs}
        max={MAX_LATENCY_OFFSET_MS}
        step={1}
        formatValue={(value) => `${value} ms`}
        onCommit={setLatencyOffsetMs}
      />
    </PanelSheet>
  );
}

function describeCalibration(state: CalibrationState): string {
  switch (state.status) {
    case 'idle':
      return 'It takes ten seconds and uses no microphone.';
    case 'listening':
      return formatCount(state.tapCount, 'tap');
    case 'measured':
      return `Your taps landed ${state.offsetMs} ms after the clicks.`;
    case 'refused':
      return state.message;
  }
}

const styles = StyleSheet.create({
  tapTarget: { minHeight: 120 },
  result: { textAlign: 'center' },
});
