import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { getCurrentBpm } from '@/src/state/currentSequence';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';

import { renderApp } from './renderApp';

function performAction(element, actionName) {
  return act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

async function openTempoSheet() {
  const app = await renderApp('/');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Tempo/ })));
  return app;
}

test('activating a pad plays its sample', async () => {
  const { services } = await renderApp('/');

  await performAction(screen.getByRole('button', { name: /^Pad 13,/ }), 'activate');

  const playedIds = services.engine.calls.voices.map(({ sound }) => sound.id);
  expect(playedIds).toEqual([DEFAULT_PACK.pads[12].sampleId]);
});

test('activating Record starts a take', async () => {
  const { transport } = await renderApp('/');

  await performAction(screen.getByRole('button', { name: 'Record' }), 'activate');

  expect(transport.getState().status).toBe('recording');
});

test('a slider steps and speaks its new value', async () => {
  const app = await openTempoSheet();

  await performAction(screen.getByRole('adjustable', { name: 'Tempo' }), 'increment');

  expect(getCurrentBpm(app)).toBe(143);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '143 BPM' });
});

test('the Back request closes the open sheet', async () => {
  await openTempoSheet();

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

  await waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));
});
