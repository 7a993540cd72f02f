import { remove } from 'es-toolkit';

import {
  getSampleFrame,
  releaseVoice,
  VOICE_FADE_FRAMES,
  type Voice,
} from '@/src/audio/plan/voice';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import type { AudioClock } from './audioClock';
import type { AudioGraph } from './audioGraph';
import type { OutputBuffer, OutputContext, OutputGain, OutputSource } from './audioOutput';
import type { ChunkCache } from './chunkCache';
import { createGainAutomation, type GainAutomation } from './gainAutomation';
import { getChunkFrameCount, getChunkIndex, getSoundFrameCount, type Sound } from './sound';

/** Two render quanta: the time that a command needs to reach the audio thread. */
const COMMAND_DELAY_FRAMES = 256;

/** Exceeds a render burst, so that the first chunk of a live hit starts on a known frame. */
const FIRST_CHUNK_DELAY_FRAMES = convertMsToFrames(25);

const DISPOSAL_DELAY_FRAMES = convertMsToFrames(50);
const CHUNK_LOOK_AHEAD_FRAMES = convertMsToFrames(1800);
const MAX_VOICE_FRAMES = convertMsToFrames(24 * 60 * 60 * 1000);

type VoicePlayerDependencies = {
  context: OutputContext;
  clock: AudioClock;
  graph: AudioGraph;
  cache: ChunkCache;
  onLoadError(sound: Sound, error: unknown): void;
};

/** Owns the nodes of one voice: a gain, and a source for each chunk that the voice reaches. */
export type VoicePlayer = {
  /** Starts at once on prepared nodes. If the audio is not in memory, `advance` starts it later. */
  trigger(): void;
  /** Schedules the chunks and gain points that are due. */
  advance(clockFrame: number): void;
  /** Returns false if the voice is too near its end to be extended. */
  update(voice: Voice): boolean;
  fadeOut(): void;
  /** Stops without a fade, for an output that may render no further frame before it resumes. */
  cutOff(): void;
  /** Returns true once the voice has ended and has no nodes left. */
  disposeEndedNodes(renderedFrame: number): boolean;
};

type ScheduledSource = { node: OutputSource; startFrame: number; endFrame: number };

export function createVoicePlayer(
  { context, clock, graph, cache, onLoadError }: VoicePlayerDependencies,
  initialVoice: Voice,
  sound: Sound,
): VoicePlayer {
  const soundFrames = getSoundFrameCount(sound);
  const chunkFrames = getChunkFrameCount(sound);
  const hasSeams = soundFrames > chunkFrames;
  const isLoopedByNode = initialVoice.isLooped && !hasSeams;
  const sources: ScheduledSource[] = [];
  let voice = initialVoice;
  let gain: OutputGain | null = null;
  let automation: GainAutomation | null = null;
  let isLoading = false;
  let delayFrames = 0;
  /** The clock frame up to which sources are scheduled. */
  let cursorFrame = voice.startFrame;

  const getCursorSampleFrame = (): number => getSampleFrame(voice, cursorFrame, soundFrames);
  const getCursorSeconds = (): number => clock.convertToSeconds(cursorFrame + delayFrames);

  /** Plays `node` from the cursor to the end of its chunk, and moves the cursor there. */
  function startSource(node: OutputSource, startSeconds: number): void {
    const sampleFrame = getCursorSampleFrame();
    const chunkStartFrame = cursorFrame - (sampleFrame % chunkFrames);
    // Rounding both clock positions, and not their distance, keeps the next seam exact.
    const outputOffsetFrames =
      clock.convertToOutputFrames(cursorFrame) - clock.convertToOutputFrames(chunkStartFrame);
    if (isLoopedByNode) {
      node.loop = true;
    }
    node.start(startSeconds, clock.convertOutputFramesToSeconds(outputOffsetFrames));

    const soundEndFrame = cursorFrame + soundFrames - sampleFrame;
    const endFrame = isLoopedByNode
      ? Infinity
      : Math.min(chunkStartFrame + chunkFrames, soundEndFrame);
    if (voice.endFrame < endFrame) {
      node.stop(clock.convertToSeconds(voice.endFrame));
    }
    sources.push({ node, startFrame: cursorFrame, endFrame });
    cursorFrame = endFrame;
  }

  function scheduleChunk(buffer: OutputBuffer): void {
    gain ??= graph.createGain();
    automation ??= createGainAutomation(gain.gain, clock, voice, cursorFrame);
    startSource(graph.createSource(buffer, gain), getCursorSeconds());
  }

  async function loadChunk(chunkIndex: number): Promise<void> {
    isLoading = true;
    try {
      await cache.loadChunk(sound, chunkIndex);
      isLoading = false;
    } catch (error) {
      fadeOut();
      onLoadError(sound, error);
    }
  }

  function scheduleDueChunks(clockFrame: number): void {
    if (cursorFrame < clockFrame) {
      cursorFrame = clockFrame + COMMAND_DELAY_FRAMES;
    }
    const dueFrame = Math.min(voice.endFrame, clockFrame + CHUNK_LOOK_AHEAD_FRAMES);
    while (cursorFrame < dueFrame && !isLoading && graph.canCreateSource()) {
      const chunkIndex = getChunkIndex(sound, getCursorSampleFrame());
      const buffer = cache.getChunk(sound, chunkIndex);
      if (buffer) {
        scheduleChunk(buffer);
      } else {
        void loadChunk(chunkIndex);
      }
    }
  }

  function replaceVoice(nextVoice: Voice): void {
    if (nextVoice.endFrame !== voice.endFrame) {
      // A stop cannot be withdrawn, so a hold that is open again stops in the far future.
      const stopFrame = Math.min(nextVoice.endFrame, nextVoice.startFrame + MAX_VOICE_FRAMES);
      sources.forEach(({ node }) => node.stop(clock.convertToSeconds(stopFrame)));
    }
    voice = nextVoice;
  }

  function cutOff(): void {
    replaceVoice({ ...voice, endFrame: Math.min(voice.endFrame, clock.getRenderedFrame()) });
  }

  function changeVoice(nextVoice: Voice, frame: number): void {
    if (nextVoice !== voice) {
      automation?.changeEnvelope(nextVoice, frame);
      replaceVoice(nextVoice);
    }
  }

  function fadeOut(): void {
    const frame = clock.getFrame() + COMMAND_DELAY_FRAMES;
    if (sources.some(({ startFrame }) => startFrame < frame)) {
      changeVoice(releaseVoice(voice, frame), frame);
    } else {
      cutOff();
    }
  }

  return {
    trigger() {
      const buffer = cache.getChunk(sound, getChunkIndex(sound, voice.offsetFrames));
      if (buffer) {
        const nodes = graph.takeNodes(buffer);
        gain = nodes.gain;
        automation = createGainAutomation(gain.gain, clock, voice, voice.startFrame);
        delayFrames = hasSeams ? clock.getFrame() + FIRST_CHUNK_DELAY_FRAMES - cursorFrame : 0;
        startSource(nodes.source, hasSeams ? getCursorSeconds() : context.currentTime);
        automation.writePoints(voice.startFrame);
      }
    },
    advance(clockFrame) {
      scheduleDueChunks(clockFrame);
      automation?.writePoints(clockFrame);
    },
    update(nextVoice) {
      const frame = clock.getFrame() + COMMAND_DELAY_FRAMES;
      if (nextVoice.endFrame <= frame + VOICE_FADE_FRAMES) {
        fadeOut();
        return true;
      }
      const isActive = voice.endFrame > frame;
      if (isActive) {
        changeVoice(nextVoice, frame);
      }
      return isActive;
    },
    fadeOut,
    cutOff,
    disposeEndedNodes(renderedFrame) {
      const disposalFrame = renderedFrame - delayFrames - DISPOSAL_DELAY_FRAMES;
      const hasEnded = ({ startFrame, endFrame }: ScheduledSource): boolean =>
        startFrame < disposalFrame && Math.min(endFrame, voice.endFrame) < disposalFrame;
      if (sources.length > 0 && hasEnded(sources[0])) {
        remove(sources, hasEnded).forEach(({ node }) => graph.disposeSource(node));
      }
      const isFinished = sources.length === 0 && voice.endFrame < disposalFrame;
      if (isFinished) {
        gain?.disconnect();
      }
      return isFinished;
    },
  };
}
