import { clamp, compact, minBy, sortBy, uniq } from 'es-toolkit';

import type { PadAssignment } from '@/src/storage/records/pack';
import { THUMBNAIL_FULL_SCALE, type Sample, type SampleMap } from '@/src/storage/records/sample';
import { collectPadSampleIds } from '@/src/storage/sampleReferences';
import type { RandomSource } from '@/src/synth/blocks/random';
import { BEATS_PER_BAR, convertFramesToBeats } from '@/src/synth/musicalTime';

import { selectRoles, type Hit, type Sound } from './hits';
import { pickItem } from './pickItem';
import { getSampleRole, type Role } from './soundRoles';
import { isOffTempo } from '../tempoMatching';

/** Below this share of a voice's peak, what remains is its echo. */
const SPEECH_PEAK_SHARE = 0.45;
const MIN_VELOCITY = 0.05;
const MAX_DRUM_MS = 1500;
const MAX_CLOSED_HAT_MS = 250;
const CRASH_NAME_PATTERN = /crash/i;

/** The sounds that the track adds to the loop. */
export type Kit = Record<
  'kick' | 'snare' | 'hat' | 'crash' | 'voice' | 'riser' | 'impact',
  Sound
> & {
  /** All in one key. Empty if none is known to suit the loop's music. */
  basses: Sound[];
  /** From the pads, in the key and at the tempo of the loop. */
  musicLoop: Sound | undefined;
};

type KitSources = {
  loopHits: readonly Hit[];
  pads: readonly PadAssignment[];
  samples: SampleMap;
  bpm: number;
};

type SoundFilter = (sound: Sound) => boolean;

/** Takes each sound from the loop if it has one, else from the pads, else from the built-in library. */
export function chooseKit(sources: KitSources, getRandom: RandomSource): Kit {
  const { loopHits, bpm } = sources;
  const { loopSounds, padSounds, builtInSounds } = listSounds(sources);

  function listCandidates(role: Role, isSuitable: SoundFilter = () => true): Sound[] {
    const candidateLists = [loopSounds, padSounds, builtInSounds].map((sounds) =>
      sounds.filter((sound) => sound.role === role && isSuitable(sound)),
    );
    return candidateLists.find((candidates) => candidates.length > 0) ?? [];
  }
  const pickSound = (role: Role, isSuitable?: SoundFilter): Sound =>
    pickItem(listCandidates(role, isSuitable), getRandom);
  const isInTime: SoundFilter = ({ sample }) => !isOffTempo(sample, bpm);
  const isSingleDrum: SoundFilter = ({ sample }) => sample.durationMs <= MAX_DRUM_MS;

  const firstPitchedHit = minBy(selectRoles(loopHits, ['Bass', 'Music']), (hit) => hit.startBeat);
  const key = (firstPitchedHit ?? listCandidates('Bass', isInTime)[0]).sample.key;
  const matchesKeyAndTempo: SoundFilter = (sound) =>
    key !== undefined && sound.sample.key === key && isInTime(sound);
  const getTempoDistance = ({ sample }: Sound): number => Math.abs((sample.bpm ?? bpm) - bpm);

  return {
    kick: pickSound('Kick', isSingleDrum),
    snare: pickSound('Snare', isSingleDrum),
    hat: pickSound('Hats', ({ sample }) => sample.durationMs <= MAX_CLOSED_HAT_MS),
    crash: pickSound('Hats', ({ sample }) => CRASH_NAME_PATTERN.test(sample.name)),
    voice: pickSound(
      'Voice',
      (sound) => isInTime(sound) && measureSpeechBeats(sound) <= BEATS_PER_BAR,
    ),
    riser: sortBy(listCandidates('Riser'), [getTempoDistance])[0],
    impact: pickSound('Impact'),
    basses: listCandidates('Bass', matchesKeyAndTempo),
    musicLoop: padSounds.find(
      (sound) => sound.sample.family === 'loops' && matchesKeyAndTempo(sound),
    ),
  };
}

/** Returns the length of `voice` without its echo. */
export function measureSpeechBeats({ sample: { peaks }, lengthBeats }: Sound): number {
  const threshold = SPEECH_PEAK_SHARE * Math.max(...peaks);
  return (lengthBeats * (peaks.findLastIndex((peak) => peak >= threshold) + 1)) / peaks.length;
}

/** Every sound gets the velocity at which it peaks as high as the loudest hit of the loop. */
function listSounds({
  loopHits,
  pads,
  samples,
  bpm,
}: KitSources): Record<'loopSounds' | 'padSounds' | 'builtInSounds', Sound[]> {
  const loopPeak = Math.max(...loopHits.map((hit) => hit.velocity * getSamplePeak(hit.sample)));

  const createSounds = (candidates: Sample[]): Sound[] =>
    candidates
      .filter((sample) => sample.recordable && getSamplePeak(sample) > 0)
      .map((sample) => ({
        sample,
        role: getSampleRole(sample),
        padIndex: findPadIndex(sample, pads, samples),
        velocity: clamp(loopPeak / getSamplePeak(sample), MIN_VELOCITY, 1),
        lengthBeats: convertFramesToBeats(sample.frameCount, bpm),
      }));

  return {
    loopSounds: createSounds(uniq(loopHits.map(({ sample }) => sample))),
    padSounds: createSounds(compact([...collectPadSampleIds(pads)].map((id) => samples.get(id)))),
    builtInSounds: createSounds([...samples.values()].filter(isBuiltInFallback)),
  };
}

/** A sung voice could be in the wrong key, so only spoken ones qualify. */
function isBuiltInFallback({ source, family, key }: Sample): boolean {
  return source === 'builtin' && (family !== 'voices' || key === undefined);
}

function getSamplePeak({ peaks }: Sample): number {
  return Math.max(0, ...peaks) / THUMBNAIL_FULL_SCALE;
}

/** An event needs a pad, so a sample that is on none takes a pad of its family, or the first. */
function findPadIndex(sample: Sample, pads: readonly PadAssignment[], samples: SampleMap): number {
  const pad =
    pads.find(({ sampleId }) => sampleId === sample.id) ??
    pads.find(({ sampleId }) => sampleId && samples.get(sampleId)?.family === sample.family);
  return pad?.padIndex ?? 0;
}
