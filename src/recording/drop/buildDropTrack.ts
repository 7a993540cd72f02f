import { getFittingVolume, measureLevels } from '@/src/audio/mixer/measureLevels';
import { createMixRequest } from '@/src/audio/mixer/mixRequest';
import type { MixSource } from '@/src/audio/mixer/mixSource';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sequence } from '@/src/storage/records/sequence';
import { createRandomSource } from '@/src/synth/blocks/random';
import { BEATS_PER_BAR } from '@/src/synth/musicalTime';
import { createSubtaskOptions, runJob, type Job, type TaskOptions } from '@/src/utils/job';
import { appendSuffix } from '@/src/utils/text';

import { chooseKit } from './chooseKit';
import { completeGroove } from './completeGroove';
import { composeBuild } from './composeBuild';
import { composeDrop } from './composeDrop';
import { composeIntro } from './composeIntro';
import { scaleHits, type Hit } from './hits';
import { readLoopHits, requireBarLoop, tileLoopHits, type BarLoop } from './readLoop';
import { measureSectionGains } from './sectionGains';
import { BUILD, DROP, INTRO } from './trackForm';
import { writeLayers } from './writeLayers';
import { convertStepsToMs } from '../steps/stepGrid';

type DropSettings = {
  pads: readonly PadAssignment[];
  /** Its samples must include the built-in library. */
  source: MixSource;
  /** A non-negative integer. The same loop, pads and seed always give the same track. */
  seed: number;
};

type SectionHits = Record<'intro' | 'build' | 'drop', Hit[]>;

/**
 * Returns a 32-bar track made from `sequence`, as a sequence that is not in the library. Rejects
 * with `UserFacingError` if `sequence` is not a usable loop.
 */
export async function buildDropTrack(
  sequence: Sequence,
  settings: DropSettings,
  options: TaskOptions = {},
): Promise<Sequence> {
  const { source } = settings;
  const { signal } = options;
  const loop = requireBarLoop(sequence);
  const { intro, build, drop } = await runJob(composeSections(loop, settings), { signal });

  const draft = await runJob(writeTrack(loop, [...intro, ...build, ...drop]), { signal });
  const gains = await measureSectionGains(draft, source, createSubtaskOptions(options, 0, 0.5));
  const hits = [
    ...scaleHits(intro, gains.introGain),
    ...scaleHits(build, gains.buildGain),
    ...drop,
  ];

  const track = await runJob(writeTrack(loop, hits), { signal });
  const request = createMixRequest(
    track,
    { startMs: 0, endMs: track.lengthMs, loopCount: 1 },
    source,
  );
  const { peak } = await measureLevels(request, createSubtaskOptions(options, 0.5, 1));
  return { ...track, volume: getFittingVolume(1, peak) };
}

function* composeSections(
  loop: BarLoop,
  { pads, source: { samples }, seed }: DropSettings,
): Job<SectionHits> {
  const { bpm, bars } = loop;
  const getRandom = createRandomSource(seed);
  const loopHits = readLoopHits(loop, samples);
  yield 0.2;
  const kit = chooseKit({ loopHits, pads, samples, bpm }, getRandom);
  const groove = completeGroove({ groove: tileLoopHits(loopHits, bars), kit, bpm, getRandom });
  const composition = { groove, kit, bpm, getRandom };
  yield 0.4;
  const intro = composeIntro(composition);
  yield 0.6;
  const build = composeBuild(composition, seed);
  yield 0.8;
  return { intro, build, drop: composeDrop(composition) };
}

function* writeTrack(loop: BarLoop, hits: Hit[]): Job<BarLoop> {
  const { bpm, duckAmount = 0, createdAt, updatedAt } = loop;
  const convertBeatsToMs = (beatCount: number): number => convertStepsToMs(beatCount, '1/4', bpm);
  return {
    id: 'drop',
    name: appendSuffix(loop.name, ' Drop', MAX_NAME_LENGTH),
    createdAt,
    updatedAt,
    bpm,
    bars: DROP.endBeat / BEATS_PER_BAR,
    lengthMs: convertBeatsToMs(DROP.endBeat),
    duckAmount,
    sections: [INTRO, BUILD, DROP].map(({ name, startBeat, endBeat }) => ({
      name,
      startMs: convertBeatsToMs(startBeat),
      endMs: convertBeatsToMs(endBeat),
    })),
    layers: yield* writeLayers(hits, bpm),
  };
}
