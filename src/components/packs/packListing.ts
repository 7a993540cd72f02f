import { compact, orderBy } from 'es-toolkit';

import type { Pack } from '@/src/storage/records/pack';
import { formatBpm, formatCount } from '@/src/utils/formatters';

type PackSection = { key: string; title: string; data: Pack[] };

/** Saved and downloaded packs come newest first. A section with no packs is left out. */
export function listPackSections(packs: readonly Pack[]): PackSection[] {
  const newestFirst = orderBy(packs, ['updatedAt'], ['desc']);
  return [
    { key: 'user', title: 'Saved', data: newestFirst.filter(({ origin }) => origin === 'user') },
    {
      key: 'store',
      title: 'Downloaded',
      data: newestFirst.filter(({ origin }) => origin === 'store'),
    },
    { key: 'builtin', title: 'Built-in', data: packs.filter(({ origin }) => origin === 'builtin') },
  ].filter(({ data }) => data.length > 0);
}

/** "F minor · 140 BPM", or "12 sounds" for a pack that has neither. */
export function describePack({ key, bpm, pads }: Pack): string {
  const labels = compact([key && `${key.root} ${key.scale}`, bpm && formatBpm(bpm)]);
  const soundCount = pads.filter((pad) => pad.sampleId !== null).length;
  return labels.length > 0 ? labels.join(' · ') : formatCount(soundCount, 'sound');
}
