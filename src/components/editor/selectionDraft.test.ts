import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyTypedTime, createSelectionDraft } from './selectionDraft';

const DRAFT = createSelectionDraft(8000, { startMs: 1000, endMs: 3000 });

for (const text of ['1.5', '1,5', ' 1.5 ', '1, 5', '1.5004', '１．５']) {
  test(`"${text}" is read as 1,500 ms`, () => {
    assert.deepEqual(applyTypedTime(DRAFT, 'startMs', text).selection, {
      startMs: 1500,
      endMs: 3000,
    });
  });
}

for (const text of ['', 'abc', '-1', '1 5', '1.2.3', '9', '0.5', '1.05']) {
  test(`the end "${text}" is an error that keeps the last valid selection`, () => {
    const { error, selection } = applyTypedTime(DRAFT, 'endMs', text);

    assert.equal(error?.edge, 'endMs');
    assert.equal(selection, DRAFT.selection);
  });
}

test('a start past the old end counts once the end is typed', () => {
  const { error, selection } = applyTypedTime(applyTypedTime(DRAFT, 'startMs', '5'), 'endMs', '6');

  assert.deepEqual(
    { error, selection },
    { error: null, selection: { startMs: 5000, endMs: 6000 } },
  );
});

test('an error stays on its field while the other field is edited', () => {
  const draft = applyTypedTime(applyTypedTime(DRAFT, 'endMs', '99'), 'startMs', '2');

  assert.equal(draft.error?.edge, 'endMs');
});
