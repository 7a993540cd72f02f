import { useCallback, type ComponentProps, type ReactElement } from 'react';

import type { ChopSound } from '@/src/actions/chopToPads';
import { SoundLoader } from '@/src/components/sound/SoundLoader';
import { detectTransients } from '@/src/synth/shape/detectTransients';
import { createSubtaskOptions, runJob, type TaskOptions } from '@/src/utils/job';

import { ChopEditor } from './ChopEditor';

const LOAD_PROGRESS_FRACTION = 0.7;

type Props = Omit<ComponentProps<typeof ChopEditor>, 'sound' | 'transients'> & {
  /** Memoised. */
  loadSound(options: TaskOptions): Promise<ChopSound>;
};

/** Loads a sound, finds its transients and opens the editor on it. */
export function ChopLoader({ loadSound, ...editorProps }: Props): ReactElement {
  const analyseSound = useCallback(
    async (options: TaskOptions) => {
      const sound = await loadSound(createSubtaskOptions(options, 0, LOAD_PROGRESS_FRACTION));
      const analysisOptions = createSubtaskOptions(options, LOAD_PROGRESS_FRACTION, 1);
      return { sound, transients: await runJob(detectTransients(sound.audio), analysisOptions) };
    },
    [loadSound],
  );

  return (
    <SoundLoader
      title={editorProps.title}
      task={analyseSound}
      renderEditor={(analysis) => <ChopEditor {...analysis} {...editorProps} />}
      onClose={editorProps.onClose}
    />
  );
}
