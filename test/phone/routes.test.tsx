import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import { renderApp, ROUTE_FILES } from './renderApp';

const LOAD_TIMEOUT_MS = 60_000;

const { sampleId } = DEFAULT_PACK.pads[0];
const sequence = buildSequence({ layers: [buildLayer({ events: [buildEvent({ sampleId })] })] });
const PARAMETERS = { padIndex: 4, sampleId, sequenceId: sequence.id };

const EXPECTED_HEADINGS = {
  './(tabs)/index.tsx': 'No sequence',
  './(tabs)/packs.tsx': 'Packs',
  './(tabs)/sequences.tsx': 'Sequences',
  './(tabs)/store.tsx': 'Store',
  './arrange.tsx': 'Arrange',
  './chop/[sampleId].tsx': /Chop/,
  './drop/[sequenceId].tsx': 'Build my drop',
  './editor/[sequenceId].tsx': sequence.name,
  './exports.tsx': 'Exports',
  './library/[padIndex].tsx': 'Sample Library',
  './pad/[padIndex].tsx': /^Pad 5/,
  './recently-deleted.tsx': 'Recently Deleted',
  './resample/[sequenceId].tsx': /Resample/,
  './settings.tsx': 'Settings',
  './shape/[padIndex].tsx': /Shape/,
  './wobble-lab/[padIndex].tsx': 'Wobble Lab',
};

function getLocation(routeFile) {
  return routeFile
    .replace(/^\.(\/\(tabs\))?|(index)?\.tsx$/g, '')
    .replace(/\[(\w+)\]/, (_, name) => PARAMETERS[name]);
}

function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0), {
    timeout: LOAD_TIMEOUT_MS,
  });
}

test('every screen has an expected heading', () => {
  const screenFiles = ROUTE_FILES.filter((file) => !/_layout|\+not-found/.test(file));

  expect(Object.keys(EXPECTED_HEADINGS).sort()).toEqual(screenFiles.sort());
});

test.each(Object.entries(EXPECTED_HEADINGS))('%s renders', async (routeFile, heading) => {
  const app = await renderApp(getLocation(routeFile), { sequences: [sequence] });

  await waitUntilLoaded();

  expect(screen.getByRole('header', { name: heading })).toBeOnTheScreen();
  expect(app.services.calls.loggedErrors).toEqual([]);
  // The automatic cleanup yields first, which lets a waveform measurement render outside `act`.
  screen.unmount();
});

test('an unknown link opens the pads', async () => {
  await renderApp('/unknown');

  expect(await screen.findAllByRole('button', { name: /^Pad \d+,/ })).toHaveLength(16);
});
