import { useLocalSearchParams } from 'expo-router';

import { padIndexSchema } from '@/src/storage/records/fields';

/** Reads the route's `padIndex`. A link with an invalid one opens the first pad. */
export function usePadIndexParam(): number {
  const { padIndex } = useLocalSearchParams<{ padIndex: string }>();
  return padIndexSchema.catch(0).parse(Number(padIndex));
}
