import type { OutputBuffer, OutputContext, OutputGain, OutputSource } from './audioOutput';

/** A phone silently drops the commands past about 100 sources between two renders. */
const MAX_SOURCES_PER_RENDER = 32;

/** Stopping this many at once still fits in a phone's queue of 1,024 commands. */
const MAX_CONNECTED_SOURCES = 512;

export type VoiceNodes = { source: OutputSource; gain: OutputGain };

/** The graph is source → gain → clipper → destination, with one gain per voice. */
export type AudioGraph = {
  /** False while a limit on sources is reached. A later tick may succeed. */
  canCreateSource(): boolean;
  createGain(): OutputGain;
  createSource(buffer: OutputBuffer, gain: OutputGain): OutputSource;
  /** A started source leaks unless the context has rendered past both its start and its stop. */
  disposeSource(source: OutputSource): void;
  /** Keeps unstarted nodes for each of `buffers`, because setting a buffer copies its audio. */
  prepareNodes(buffers: ReadonlySet<OutputBuffer>): void;
  /** Returns the prepared nodes for `buffer`, or new ones regardless of the quota. */
  takeNodes(buffer: OutputBuffer): VoiceNodes;
};

export function createAudioGraph(context: OutputContext): AudioGraph {
  const preparedNodes = new Map<OutputBuffer, VoiceNodes>();
  let quotaStartSeconds = 0;
  let newSourceCount = 0;
  let connectedSourceCount = 0;

  // A phone scales loud blocks down instead of clipping them, which would differ from the export.
  const clipper = context.createWaveShaper();
  clipper.curve = new Float32Array([-1, 1]);
  clipper.connect(context.destination);

  function canCreateSource(): boolean {
    const { currentTime } = context;
    if (currentTime !== quotaStartSeconds) {
      quotaStartSeconds = currentTime;
      newSourceCount = 0;
    }
    return newSourceCount < MAX_SOURCES_PER_RENDER && connectedSourceCount < MAX_CONNECTED_SOURCES;
  }

  function createGain(): OutputGain {
    const gain = context.createGain();
    gain.connect(clipper);
    return gain;
  }

  function createSource(buffer: OutputBuffer, gain: OutputGain): OutputSource {
    const source = context.createBufferSource();
    source.buffer = buffer;
    // The default loop end can truncate to one frame short; a later one is clamped to the buffer.
    source.loopEnd = (buffer.length + 0.5) / context.sampleRate;
    source.connect(gain);
    newSourceCount += 1;
    connectedSourceCount += 1;
    return source;
  }

  function disposeSource(source: OutputSource): void {
    source.disconnect();
    source.buffer = null;
    connectedSourceCount -= 1;
  }

  function createNodes(buffer: OutputBuffer): VoiceNodes {
    const gain = createGain();
    return { gain, source: createSource(buffer, gain) };
  }

  return {
    canCreateSource,
    createGain,
    createSource,
    disposeSource,
    prepareNodes(buffers) {
      preparedNodes.forEach(({ source, gain }, buffer) => {
        if (!buffers.has(buffer)) {
          disposeSource(source);
          gain.disconnect();
          preparedNodes.delete(buffer);
        }
      });
      buffers.forEach((buffer) => {
        if (!preparedNodes.has(buffer) && canCreateSource()) {
          preparedNodes.set(buffer, createNodes(buffer));
        }
      });
    },
    takeNodes(buffer) {
      const nodes = preparedNodes.get(buffer) ?? createNodes(buffer);
      preparedNodes.delete(buffer);
      return nodes;
    },
  };
}
