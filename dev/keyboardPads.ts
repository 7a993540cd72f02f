import type { Transport } from '@/src/recording/transport/transport';

/** Physical keys in pad order, so the block has the same shape on every keyboard layout. */
const PAD_KEY_CODES = [
  ...['Digit1', 'Digit2', 'Digit3', 'Digit4'],
  ...['KeyQ', 'KeyW', 'KeyE', 'KeyR'],
  ...['KeyA', 'KeyS', 'KeyD', 'KeyF'],
  ...['KeyZ', 'KeyX', 'KeyC', 'KeyV'],
];

/** Above the ids of touches. */
const FIRST_POINTER_ID = 1_000_000;

export function connectKeyboardToPads(transport: Transport): void {
  window.addEventListener('keydown', (event) => {
    const padIndex = PAD_KEY_CODES.indexOf(event.code);
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
    if (padIndex >= 0 && !event.repeat && !isShortcut && !isTyping) {
      transport.pressPad(FIRST_POINTER_ID + padIndex, padIndex);
    }
  });
  window.addEventListener('keyup', (event) => {
    const padIndex = PAD_KEY_CODES.indexOf(event.code);
    if (padIndex >= 0) {
      transport.releasePad(FIRST_POINTER_ID + padIndex);
    }
  });
  window.addEventListener('blur', () => transport.cancelTouches());
}
