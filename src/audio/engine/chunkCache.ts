import type { OutputBuffer } from './audioOutput';
import type { ChunkDecoder } from './chunkDecoder';
import type { Sound } from './sound';

export const CACHE_BUDGET_BYTES = 96 * 1024 * 1024;

/** Decoded chunks. Over the budget, the least recently used are evicted. */
export type ChunkCache = {
  getChunk(sound: Sound, chunkIndex: number): OutputBuffer | undefined;
  loadChunk(sound: Sound, chunkIndex: number): Promise<void>;
  /** Exempts the first chunk of each of `sounds` from eviction. */
  setPinnedSounds(sounds: readonly Sound[]): void;
  removeSound(soundId: string): void;
};

export function createChunkCache(decodeChunk: ChunkDecoder, budgetBytes: number): ChunkCache {
  // A Map iterates in insertion order, which here is the order of last use.
  const buffers = new Map<string, OutputBuffer>();
  const pendingLoads = new Map<string, Promise<void>>();
  let pinnedKeys = new Set<string>();
  let byteCount = 0;

  function getChunk(sound: Sound, chunkIndex: number): OutputBuffer | undefined {
    const key = getChunkKey(sound.id, chunkIndex);
    const buffer = buffers.get(key);
    if (buffer) {
      buffers.delete(key);
      buffers.set(key, buffer);
    }
    return buffer;
  }

  function deleteChunks(shouldDelete: (key: string) => boolean): void {
    for (const [key, buffer] of buffers) {
      if (shouldDelete(key)) {
        buffers.delete(key);
        byteCount -= getByteCount(buffer);
      }
    }
  }

  function addChunk(key: string, buffer: OutputBuffer): void {
    byteCount += getByteCount(buffer);
    deleteChunks((oldKey) => byteCount > budgetBytes && !pinnedKeys.has(oldKey));
    buffers.set(key, buffer);
  }

  return {
    getChunk,
    async loadChunk(sound, chunkIndex) {
      const key = getChunkKey(sound.id, chunkIndex);
      if (!getChunk(sound, chunkIndex) && !pendingLoads.has(key)) {
        const load = decodeChunk(sound, chunkIndex)
          .then((buffer) => addChunk(key, buffer))
          .finally(() => pendingLoads.delete(key));
        pendingLoads.set(key, load);
      }
      await pendingLoads.get(key);
    },
    setPinnedSounds(sounds) {
      pinnedKeys = new Set(sounds.map((sound) => getChunkKey(sound.id, 0)));
    },
    removeSound: (soundId) => deleteChunks((key) => key.startsWith(`${soundId}/`)),
  };
}

function getChunkKey(soundId: string, chunkIndex: number): string {
  return `${soundId}/${chunkIndex}`;
}

function getByteCount(buffer: OutputBuffer): number {
  return buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT;
}
