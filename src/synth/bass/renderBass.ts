import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { scaleProgress, type Job } from '@/src/utils/job';

import { convertMidiNoteToHz } from '../blocks/pitch';
import { convertBeatsToFrames } from '../musicalTime';
import type { StereoAudio } from '../stereoAudio';
import { isWobbleCharacter, PATCHES } from './characters';
import type { BassVoice } from './controlSignals';
import { mixLayers } from './mixLayers';
import { listPulses, type Pulse } from './pulses';
import { renderVoice } from './renderVoice';

const VOICES_PROGRESS_FRACTION = 0.85;

/**
 * Renders exactly the recipe's beats, starting and ending at zero so that the result loops without
 * a click. The same recipe always gives the same audio.
 */
export function* renderBass(recipe: BassRecipe): Job<StereoAudio> {
  const frameCount = convertBeatsToFrames(recipe.beats.length, recipe.bpm);
  const layers = { mid: new Float32Array(frameCount), sub: new Float32Array(frameCount) };
  const progressPerFrame = VOICES_PROGRESS_FRACTION / frameCount;

  for (const voice of listVoices(recipe)) {
    const startFraction = voice.startFrame * progressPerFrame;
    const endFraction = (voice.startFrame + voice.frameCount) * progressPerFrame;
    yield* scaleProgress(renderVoice(voice, layers), startFraction, endFraction);
  }
  const { width } = PATCHES[recipe.character];
  return yield* scaleProgress(mixLayers(layers, width), VOICES_PROGRESS_FRACTION, 1);
}

function listVoices(recipe: BassRecipe): BassVoice[] {
  const { midiNote, bpm, growl, drive, sub } = recipe;
  return listPulses(recipe).map((pulse, index, pulses) => {
    const startFrame = convertBeatsToFrames(pulse.startBeat, bpm);
    return {
      patch: PATCHES[pulse.character],
      tone: { vowel: pulse.vowel, growl, drive, sub },
      frequencyHz: convertMidiNoteToHz(midiNote),
      startFrame,
      frameCount: convertBeatsToFrames(pulse.endBeat, bpm) - startFrame,
      isLegato: isWobbleCharacter(pulse.character),
      joinsPrevious: index > 0 && arePulsesJoined(pulses[index - 1], pulse),
      joinsNext: index + 1 < pulses.length && arePulsesJoined(pulse, pulses[index + 1]),
    };
  });
}

function arePulsesJoined(first: Pulse, second: Pulse): boolean {
  return (
    first.endBeat === second.startBeat &&
    isWobbleCharacter(first.character) &&
    isWobbleCharacter(second.character)
  );
}
