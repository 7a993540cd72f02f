import type { Layer } from '@/src/storage/records/sequence';

export function getLayerName({ name, index }: Layer): string {
  return name ?? `Layer ${index + 1}`;
}
