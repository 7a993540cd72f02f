import type { VoiceSource } from '@/src/audio/engine/scheduler';
import {
  listClockVoices,
  replaceLoop,
  type Loop,
  type Timeline,
} from '@/src/audio/engine/timeline';
import { listVoicesInRange } from '@/src/audio/plan/passes';
import { planSequence } from '@/src/audio/plan/planSequence';
import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import { getVoiceSample, type Voice, type VoicePlan } from '@/src/audio/plan/voice';
import type { SampleMap } from '@/src/storage/records/sample';
import type { Layer, Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';

import { createLivePassFilter, type VoiceFilter } from './livePassFilter';

/** A sequence that loops on the audio clock. */
export type Playback = VoiceSource & {
  getTimeline(): Timeline;
  /** The origin is frame 0 until this is called. */
  setOrigin(originFrame: number): void;
  /** Keeps the musical position at `clockFrame`. */
  setSequence(sequence: Sequence, clockFrame: number): void;
  /** Keeps each event of a take's `layer` silent until the pass after the one it sounded live in. */
  skipLivePasses(layer: Layer, passIndexes: readonly number[]): void;
};

export function createPlayback(
  initialSequence: Sequence,
  defaultBpm: number,
  getSamples: () => SampleMap,
): Playback {
  const filtersByLayerId = new Map<string, VoiceFilter>();
  let sequence = initialSequence;
  let timeline: Timeline = { ...getLoop(), originFrame: 0 };
  let planned: { plan: VoicePlan; sequence: Sequence; samples: SampleMap } | null = null;

  function getLoop(): Loop {
    const lengthFrames = getSequenceLengthFrames(sequence);
    return { lengthFrames, offsetFrames: 0, bpm: sequence.bpm ?? defaultBpm };
  }

  function getPlan(): VoicePlan {
    const samples = getSamples();
    if (planned?.sequence !== sequence || planned.samples !== samples) {
      planned = { plan: planSequence(sequence, samples), sequence, samples };
    }
    return planned.plan;
  }

  function isPlayedBack(voice: Voice): boolean {
    return filtersByLayerId.get(voice.layerId)?.(voice) ?? true;
  }

  function listLoopVoices(range: FrameRange): Voice[] {
    return listVoicesInRange(getPlan(), range, Infinity).filter(isPlayedBack);
  }

  return {
    listVoices: (range) => listClockVoices(listLoopVoices, timeline.originFrame, range),
    getSound: (voice) => getVoiceSample(voice, getSamples()),
    getTimeline: () => timeline,
    setOrigin(originFrame) {
      timeline = { ...timeline, originFrame };
    },
    setSequence(nextSequence, clockFrame) {
      sequence = nextSequence;
      const loop = getLoop();
      const closesFreeTake = timeline.lengthFrames === 0 && loop.lengthFrames > 0;
      timeline = closesFreeTake
        ? { ...timeline, ...loop }
        : replaceLoop(timeline, loop, clockFrame);
    },
    skipLivePasses(layer, passIndexes) {
      filtersByLayerId.set(layer.id, createLivePassFilter(layer, passIndexes, sequence));
    },
  };
}
