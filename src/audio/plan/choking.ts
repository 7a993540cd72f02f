import { releaseVoice, type Voice } from './voice';

/** Returns `voice` faded out at the start of `hit` if that chokes it, and unchanged otherwise. */
export function chokeVoice(voice: Voice, hit: Voice): Voice {
  const isChoked =
    voice.chokeKey !== null &&
    voice.chokeKey === hit.chokeKey &&
    voice.startFrame <= hit.startFrame;
  return isChoked ? releaseVoice(voice, hit.startFrame) : voice;
}

/** Chokes each of the sorted `voices` by the next with its key, which may be in the next pass. */
export function applyChokes(voices: readonly Voice[], lengthFrames: number): Voice[] {
  const chokedVoices = [...voices];
  const groups = new Map<string, { firstIndex: number; lastIndex: number }>();

  for (let index = 0; index < voices.length; index += 1) {
    const voice = voices[index];
    if (voice.chokeKey === null) {
      continue;
    }
    const group = groups.get(voice.chokeKey);
    if (group) {
      chokedVoices[group.lastIndex] = chokeVoice(voices[group.lastIndex], voice);
      group.lastIndex = index;
    } else {
      groups.set(voice.chokeKey, { firstIndex: index, lastIndex: index });
    }
  }

  for (const { firstIndex, lastIndex } of groups.values()) {
    const nextPassFrame = voices[firstIndex].startFrame + lengthFrames;
    chokedVoices[lastIndex] = releaseVoice(voices[lastIndex], nextPassFrame);
  }
  return chokedVoices;
}
