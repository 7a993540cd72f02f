import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PHRASES, type Phrase } from './recipes/phrases';
import { getStemPath } from './synthesis/speech';

function recordStem({ text, voice, stretch, pitchHz }: Phrase, stemPath: string): void {
  const voiceArguments = ['-voice', voice, '--setf', `duration_stretch=${stretch}`];
  const pitchArguments = pitchHz === undefined ? [] : ['--setf', `int_f0_target_mean=${pitchHz}`];
  execFileSync('flite', [...voiceArguments, ...pitchArguments, '-t', text, '-o', stemPath]);
}

// Existing stems are kept, because another version of Flite would change released sounds.
for (const [stem, phrase] of Object.entries(PHRASES)) {
  const stemPath = getStemPath(stem);
  if (!existsSync(stemPath)) {
    recordStem(phrase, stemPath);
    console.log(`Recorded ${stemPath}`);
  }
}
