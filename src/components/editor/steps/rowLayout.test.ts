import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GRIDS } from '@/constants/grids';

import { getRowLayout, ROW_PADDING_PT } from './rowLayout';

test('the steps of every grid are at least 44 points wide in a 360-point window', () => {
  for (const grid of GRIDS) {
    const stepWidth = (360 - 2 * ROW_PADDING_PT) / getRowLayout(grid, 360).columnCount;
    assert.ok(stepWidth >= 44, `grid ${grid} has stepWidth ${stepWidth}`);
  }
});

test('a wide window shows a whole bar beside the name', () => {
  assert.deepEqual(getRowLayout('1/16', 1024), {
    isInline: true,
    columnCount: 16,
    openRowHeight: 44,
  });
});
