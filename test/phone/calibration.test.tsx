import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { CALIBRATION_CLICK_COUNT } from '@/src/recording/transport/latencyCalibration';
import { convertFramesToMs } from '@/src/synth/musicalTime';

import { renderApp } from './renderApp';

const CLICK_INTERVAL_MS = 600;
const TAP_DELAY_MS = 120;

function getCalibrationGesture() {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast((candidate) => within(candidate).queryByText('Tap on each click'));
  return detector.props.gesture;
}

test('tapping 120 ms after each click sets the output delay to 120 ms', async () => {
  const { services, settings } = await renderApp('/settings');
  const { engine } = services;
  for (const name of [/^Output delay/, 'Start the clicks']) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  }
  const firstClickMs = convertFramesToMs(engine.calls.voices[0].voice.startFrame);
  await act(() => engine.advanceClock(firstClickMs + TAP_DELAY_MS));

  for (let tapIndex = 0; tapIndex < CALIBRATION_CLICK_COUNT; tapIndex += 1) {
    await act(async () => {
      fireGestureHandler(getCalibrationGesture());
      await engine.advanceClock(CLICK_INTERVAL_MS);
    });
  }

  expect(settings.getState().latencyOffsetMs).toBe(TAP_DELAY_MS);
});
