import { sumBy } from 'es-toolkit';
import { parseArgs } from 'node:util';

import { LIBRARY_DIRECTORY, writeLibrary } from './libraryFiles';
import { renderLibrary } from './renderLibrary';

const BYTES_PER_MEGABYTE = 1_000_000;

const { values } = parseArgs({ options: { 'allow-changes': { type: 'boolean', default: false } } });
const library = renderLibrary();
writeLibrary(LIBRARY_DIRECTORY, library, { allowChanges: values['allow-changes'] });

const { sounds, packs } = library;
const megabytes = sumBy(sounds, ({ wavBytes }) => wavBytes.length) / BYTES_PER_MEGABYTE;
console.log(`Wrote ${sounds.length} sounds (${megabytes.toFixed(1)} MB) and ${packs.length} packs`);
