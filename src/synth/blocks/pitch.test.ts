import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertMidiNoteToHz } from './pitch';

test('MIDI note 29 is F1 at 43.65 Hz', () => {
  assert.equal(convertMidiNoteToHz(29).toFixed(2), '43.65');
});
