import { keyBy, memoize, range } from 'es-toolkit';

import { requireAllSamples } from '@/src/audio/mixer/mixRequest';
import { listVoiceIds } from '@/src/audio/plan/layerVoices';
import { listAudibleLayers, planSequence } from '@/src/audio/plan/planSequence';
import { getVoiceSample, VOICE_FADE_FRAMES, type Voice } from '@/src/audio/plan/voice';
import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { BEATS_PER_BAR, convertFramesToBeats } from '@/src/synth/musicalTime';
import { UserFacingError } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/formatters';

import { countHits } from '../sequenceSize';
import { EARLY_TOLERANCE_BEATS, shiftHits, sliceHits, type Hit } from './hits';
import { getSampleRole } from './soundRoles';
import { DROP, PHRASE_BEATS } from './trackForm';

const MAX_LOOP_BARS = 16;
const MAX_HITS_PER_BAR = 256;
const MIN_AUDIBLE_VELOCITY = 0.01;

export type BarLoop = Sequence & { bpm: number; bars: number };

/** Throws `UserFacingError` with the next step unless `sequence` is whole bars within the limits. */
export function requireBarLoop(sequence: Sequence): BarLoop {
  const { bpm, bars } = sequence;
  const hitCount = countHits(listAudibleLayers(sequence));
  if (hitCount === 0) {
    throw createSilentLoopError();
  }
  if (bpm === undefined || bars === undefined) {
    throw new UserFacingError('This loop isn’t in whole bars', {
      detail: 'A drop is counted in bars. Fit the loop to bars, or crop it to bars in the editor.',
    });
  }
  if (bars > MAX_LOOP_BARS) {
    throw new UserFacingError('This loop is too long', {
      detail: `Duplicate it, then crop the copy to its best ${MAX_LOOP_BARS} bars or fewer in the editor.`,
    });
  }
  if (hitCount > bars * MAX_HITS_PER_BAR) {
    throw new UserFacingError('This loop is too busy', {
      detail: `The limit is ${formatCount(MAX_HITS_PER_BAR, 'hit')} a bar. Mute some layers in the editor.`,
    });
  }
  return { ...sequence, bpm, bars };
}

/** Returns what one pass of `loop` sounds, after its grids, chokes, mutes and volumes. */
export function readLoopHits(loop: BarLoop, samples: SampleMap): Hit[] {
  const plan = planSequence(loop, samples);
  requireAllSamples(plan);
  const voicesById: Partial<Record<string, Voice>> = keyBy(plan.voices, ({ id }) => id);
  const getRole = memoize(getSampleRole);

  const hits = listAudibleLayers(loop).flatMap((layer) =>
    listVoiceIds(layer).flatMap((voiceId, index): Hit | [] => {
      const voice = voicesById[voiceId];
      const { padIndex, choke, grid = layer.grid, ...event } = layer.events[index];
      const velocity = event.velocity * (layer.volume ?? 1) * (loop.volume ?? 1);
      if (!voice || isOnlyFade(voice) || velocity < MIN_AUDIBLE_VELOCITY) {
        return [];
      }
      const sample = getVoiceSample(voice, samples);
      const timing = readVoiceTiming(voice, sample, loop);
      const swing = grid === undefined ? 0 : (layer.swing ?? 0);
      return { ...timing, sample, role: getRole(sample), padIndex, velocity, choke, grid, swing };
    }),
  );
  if (hits.length === 0) {
    throw createSilentLoopError();
  }
  return hits;
}

/** Repeats `hits` for the whole track. An odd loop restarts every 4, 8 or 16 bars. */
export function tileLoopHits(hits: readonly Hit[], bars: number): Hit[] {
  const loopBeats = bars * BEATS_PER_BAR;
  const cycleBeats = Math.max(PHRASE_BEATS, 2 ** Math.ceil(Math.log2(loopBeats)));
  const passes = range(0, cycleBeats, loopBeats).flatMap((beat) => shiftHits(hits, beat));
  const cycle =
    cycleBeats % loopBeats === 0
      ? passes
      : sliceHits(passes, { startBeat: 0, endBeat: cycleBeats });
  return range(0, DROP.endBeat, cycleBeats).flatMap((beat) => shiftHits(cycle, beat));
}

function readVoiceTiming(
  { startFrame, endFrame, offsetFrames, isLooped }: Voice,
  sample: Sample,
  { bpm, bars }: BarLoop,
): Pick<Hit, 'startBeat' | 'lengthBeats' | 'offsetBeats' | 'isHeld'> {
  // A choked one-shot becomes a hold, so it stays short when the hit that choked it is left out.
  const isHeld = isLooped || endFrame - startFrame < sample.frameCount - offsetFrames;
  const lengthFrames = endFrame - startFrame - (isHeld ? VOICE_FADE_FRAMES : 0);
  const beat = convertFramesToBeats(startFrame, bpm);
  const beatFromEnd = beat - bars * BEATS_PER_BAR;
  return {
    startBeat: beatFromEnd >= -EARLY_TOLERANCE_BEATS ? beatFromEnd : beat,
    lengthBeats: convertFramesToBeats(lengthFrames, bpm),
    offsetBeats: convertFramesToBeats(offsetFrames, bpm),
    isHeld,
  };
}

/** True for a voice that a simultaneous hit chokes. */
function isOnlyFade({ startFrame, endFrame }: Voice): boolean {
  return endFrame - startFrame === VOICE_FADE_FRAMES;
}

function createSilentLoopError(): UserFacingError {
  return new UserFacingError('There is nothing to build on', {
    detail: 'Record a loop on the pads, or unmute a layer in the editor.',
  });
}
