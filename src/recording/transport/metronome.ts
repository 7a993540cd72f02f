import { memoize } from 'es-toolkit';

import type { AudioEngine } from '@/src/audio/engine/audioEngine';
import type { RenderedSound } from '@/src/audio/engine/sound';
import { planSoundVoice } from '@/src/audio/engine/soundVoice';
import type { Timeline } from '@/src/audio/engine/timeline';
import type { Voice } from '@/src/audio/plan/voice';
import type { FrameRange } from '@/src/synth/frameRange';
import { BEATS_PER_BAR, convertMsToFrames } from '@/src/synth/musicalTime';
import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';

import { findBeatAfter } from './steps';

// A sample id cannot contain a dot, so these collide with none.
const DOWNBEAT_SOUND_ID = 'click.downbeat';
const BEAT_SOUND_ID = 'click.beat';

const DOWNBEAT_HZ = 1760;
const BEAT_HZ = 1320;
const CLICK_FRAMES = convertMsToFrames(40);
const CLICK_GAIN = 0.5;

const renderClick = memoize((id: string): RenderedSound => {
  const frequencyHz = id === DOWNBEAT_SOUND_ID ? DOWNBEAT_HZ : BEAT_HZ;
  const channel = Float32Array.from({ length: CLICK_FRAMES }, (_, frame) => {
    const decay = (1 - frame / CLICK_FRAMES) ** 4;
    return decay * Math.sin((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE_HZ);
  });
  return { id, audio: { left: channel, right: channel } };
});

export function getClickSound(voice: Voice): RenderedSound {
  return renderClick(voice.sampleId);
}

export async function preloadClicks(engine: AudioEngine): Promise<void> {
  const sounds = [renderClick(DOWNBEAT_SOUND_ID), renderClick(BEAT_SOUND_ID)];
  await Promise.all(sounds.map((sound) => engine.preloadSound(sound)));
}

/** Lists the clicks that sound within `range`, of the beats that fall within `activeRange`. */
export function listClickVoices(
  timeline: Timeline,
  activeRange: FrameRange,
  range: FrameRange,
): Voice[] {
  const startFrame = Math.max(activeRange.startFrame, range.startFrame - CLICK_FRAMES + 1);
  const endFrame = Math.min(activeRange.endFrame, range.endFrame);
  const voices: Voice[] = [];
  let beat = findBeatAfter(timeline, startFrame - 1);
  while (beat.frame < endFrame) {
    const sound = renderClick(beat.index % BEATS_PER_BAR === 0 ? DOWNBEAT_SOUND_ID : BEAT_SOUND_ID);
    voices.push(
      planSoundVoice(sound, { startFrame: beat.frame, gain: CLICK_GAIN, isLooped: false }),
    );
    beat = findBeatAfter(timeline, beat.frame);
  }
  return voices;
}
