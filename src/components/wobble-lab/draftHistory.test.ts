import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildBassRecipe } from '@/test/fixtures/bassRecipes';

import { createDraftHistory, reduceDraftHistory } from './draftHistory';

const UNDO = { type: 'undo' } as const;
const REDO = { type: 'redo' } as const;

function buildEdit(text: string, mergeKey?: string) {
  return { type: 'edit', changes: { text }, mergeKey } as const;
}

function getTextAfter(...actions: Parameters<typeof reduceDraftHistory>[1][]): string {
  const { drafts, index } = actions.reduce(
    reduceDraftHistory,
    createDraftHistory(buildBassRecipe()),
  );
  return drafts[index].text;
}

test('undo returns to the previous draft', () => {
  assert.equal(getTextAfter(buildEdit('a'), buildEdit('b'), UNDO), 'a');
});

test('redo returns to the undone draft', () => {
  assert.equal(getTextAfter(buildEdit('a'), UNDO, REDO), 'a');
});

test('an edit discards the undone drafts', () => {
  assert.equal(getTextAfter(buildEdit('a'), buildEdit('b'), UNDO, UNDO, buildEdit('c'), REDO), 'c');
});

test('consecutive edits with one merge key are undone together', () => {
  assert.equal(getTextAfter(buildEdit('w', 'text'), buildEdit('wub', 'text'), UNDO), '');
});

test('an edit that changes nothing adds no step', () => {
  assert.equal(getTextAfter(buildEdit('a'), buildEdit('a'), UNDO), '');
});
