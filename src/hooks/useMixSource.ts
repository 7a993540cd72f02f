import { useMemo } from 'react';

import { createMixSource, type MixSource } from '@/src/audio/mixer/mixSource';

import { useApp } from './useApp';
import { useSamples } from './useLibrary';

/** Keeps one source, and so its cache of audio, until the library's samples change. */
export function useMixSource(): MixSource {
  const { sampleFiles } = useApp().services;
  const samples = useSamples();
  return useMemo(() => createMixSource(samples, sampleFiles), [samples, sampleFiles]);
}
