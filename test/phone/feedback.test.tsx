import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { renderApp } from './renderApp';

afterEach(() => jest.useRealTimers());

test('a running task hides the controls behind it from TalkBack', async () => {
  const { tasks } = await renderApp('/settings');
  const doneButton = screen.getByRole('button', { name: 'Done' });

  await act(async () => void tasks.runTask('Exporting', () => new Promise(() => {})));

  const hiddenElements = screen
    .UNSAFE_getAllByProps({ importantForAccessibility: 'no-hide-descendants' })
    .flatMap((container) => container.findAllByType('View'));
  expect(hiddenElements.includes(doneButton)).toBe(true);
});

test('a sheet scrolls simultaneously with its pan gesture', async () => {
  await renderApp('/');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Tempo/ })));

  const [panGestureRef] = screen.UNSAFE_getByType(ScrollView).props.simultaneousHandlers;
  expect(panGestureRef.current.handlerName).toBe('PanGestureHandler');
});

test('opening a sheet does not restart the timeout of a toast', async () => {
  const { toasts } = await renderApp('/');
  jest.useFakeTimers();
  act(() => toasts.showToast('Saved'));
  act(() => jest.advanceTimersByTime(1500));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Tempo/ })));
  act(() => jest.advanceTimersByTime(1500));

  expect(toasts.getState().toast).toBeNull();
});
