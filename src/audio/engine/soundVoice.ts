import { planHit, type Voice } from '@/src/audio/plan/voice';

import { getSoundFrameCount, type Sound } from './sound';

/** The `padIndex` of a voice that lights no pad. */
export const NO_PAD_INDEX = -1;

type SoundVoiceOptions = { startFrame: number; gain: number; isLooped: boolean };

/** Plans a voice that belongs to no pad and no layer, such as a preview or a click. */
export function planSoundVoice(
  sound: Sound,
  { startFrame, gain, isLooped }: SoundVoiceOptions,
): Voice {
  return planHit({
    id: `${sound.id}:${startFrame}`,
    layerId: '',
    event: { padIndex: NO_PAD_INDEX, velocity: gain },
    sample: { id: sound.id, frameCount: getSoundFrameCount(sound) },
    startFrame,
    isHeld: isLooped,
    volume: 1,
  });
}
