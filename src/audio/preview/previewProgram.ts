import type { VoiceSource } from '@/src/audio/engine/scheduler';
import { getSoundFrameCount, type Sound } from '@/src/audio/engine/sound';
import { planSoundVoice } from '@/src/audio/engine/soundVoice';
import type { Loop } from '@/src/audio/engine/timeline';
import { cutPlan } from '@/src/audio/plan/cutPlan';
import { listVoicesInRange } from '@/src/audio/plan/passes';
import { planSequence } from '@/src/audio/plan/planSequence';
import { resolveSelection } from '@/src/audio/plan/selection';
import { getVoiceSample } from '@/src/audio/plan/voice';
import { FALLBACK_BPM } from '@/src/synth/musicalTime';
import { createId } from '@/src/utils/createId';

import type { PreviewSource } from './previewPlayer';

/** What a preview plays: `passCount` passes of `loop`. Its voices' frames count from its start. */
export type PreviewProgram = VoiceSource & { loop: Loop; passCount: number };

export function createPreviewProgram(source: PreviewSource): PreviewProgram {
  switch (source.kind) {
    case 'sample':
      return createSoundProgram(source.sample, source.gain);
    case 'audio':
      return createSoundProgram(
        { id: createId(), audio: source.audio },
        source.gain,
        source.isLooped,
      );
    case 'sequence':
      return createSequenceProgram(source);
  }
}

function createSoundProgram(sound: Sound, gain = 1, isLooped = false): PreviewProgram {
  const lengthFrames = getSoundFrameCount(sound);
  const voice = planSoundVoice(sound, { startFrame: 0, gain, isLooped });
  return {
    loop: { lengthFrames, offsetFrames: 0, bpm: FALLBACK_BPM },
    passCount: isLooped ? Infinity : 1,
    listVoices: ({ startFrame }) => (startFrame < voice.endFrame ? [voice] : []),
    getSound: () => sound,
  };
}

function createSequenceProgram({
  sequence,
  samples,
  selection = { startMs: 0, endMs: sequence.lengthMs },
  loopCount = 1,
}: Extract<PreviewSource, { kind: 'sequence' }>): PreviewProgram {
  const selectedRange = resolveSelection(selection, sequence);
  const plan = cutPlan(planSequence(sequence, samples), selectedRange, samples);
  return {
    loop: {
      lengthFrames: plan.lengthFrames,
      offsetFrames: selectedRange.startFrame,
      bpm: sequence.bpm ?? FALLBACK_BPM,
    },
    passCount: loopCount,
    listVoices: (range) => listVoicesInRange(plan, range, loopCount),
    getSound: (voice) => getVoiceSample(voice, samples),
  };
}
