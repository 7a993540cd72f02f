import type { Envelope } from '@/src/audio/plan/envelope';
import { shiftVoice, type Voice } from '@/src/audio/plan/voice';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import type { AudioEngine, VoiceHandle } from './audioEngine';
import type { Sound } from './sound';

/** It covers a long stall of the JS thread. A phone holds a cancelled source for this long. */
export const LOOK_AHEAD_FRAMES = convertMsToFrames(1000);

/** The time from choosing a start frame to its sound, in which the first voices are scheduled. */
export const START_DELAY_FRAMES = convertMsToFrames(50);

const REFRESH_INTERVAL_FRAMES = convertMsToFrames(100);

export type VoiceSource = {
  /** Returns the voices that sound within `range` of the clock, earliest first. */
  listVoices(range: FrameRange): readonly Voice[];
  getSound(voice: Voice): Sound;
};

/** Keeps the engine's voices equal to those of a source, from now to the end of the look-ahead. */
export type Scheduler = {
  /** Compares the source's voices with the scheduled ones by id, and applies the difference. */
  refresh(source: VoiceSource): void;
  /** Call on every tick. */
  refreshIfDue(source: VoiceSource): void;
  /** Makes the next `refreshIfDue` refresh. */
  requestRefresh(): void;
  /** Starts a live hit at once. The source must list it from then on. */
  triggerVoice(voice: Voice, sound: Sound): void;
  /** Schedules a voice ahead of the next refresh. The source must list it from then on. */
  scheduleVoice(voice: Voice, sound: Sound): void;
  /** Applies a new end and envelope to a scheduled voice, ahead of the next refresh. */
  updateVoice(voice: Voice): void;
  listScheduledVoices(): Voice[];
  stopVoice(voiceId: string): void;
  stopAllVoices(): void;
};

type Entry = { voice: Voice; handle: VoiceHandle };

export function createScheduler(engine: AudioEngine): Scheduler {
  const entries = new Map<string, Entry>();
  let nextRefreshFrame = 0;

  function scheduleVoice(voice: Voice, sound: Sound): void {
    entries.set(voice.id, { voice, handle: engine.scheduleVoice(voice, sound) });
  }

  function updateEntry(entry: Entry, voice: Voice): void {
    const { endFrame, envelope } = entry.voice;
    if (voice.endFrame !== endFrame || !areEnvelopesEqual(voice.envelope, envelope)) {
      entry.handle.updateVoice(voice);
    }
    entry.voice = voice;
  }

  function applyVoice(voice: Voice, source: VoiceSource, clockFrame: number): void {
    const entry = entries.get(voice.id);
    if (!entry) {
      scheduleVoice(voice, source.getSound(voice));
      return;
    }
    const { startFrame, offsetFrames, isLooped } = entry.voice;
    const keepsStart = startFrame === voice.startFrame || startFrame <= clockFrame;
    if (keepsStart && offsetFrames === voice.offsetFrames && isLooped === voice.isLooped) {
      const shiftFrames = startFrame - voice.startFrame;
      updateEntry(entry, shiftFrames === 0 ? voice : shiftVoice(voice, shiftFrames));
    } else {
      entry.handle.stopVoice();
      scheduleVoice(voice, source.getSound(voice));
    }
  }

  function refresh(source: VoiceSource): void {
    const clockFrame = engine.getClockFrame();
    const range = { startFrame: clockFrame, endFrame: clockFrame + LOOK_AHEAD_FRAMES };
    const listedIds = new Set<string>();
    for (const voice of source.listVoices(range)) {
      listedIds.add(voice.id);
      applyVoice(voice, source, clockFrame);
    }
    entries.forEach(({ voice, handle }, id) => {
      if (listedIds.has(id)) {
        return;
      }
      entries.delete(id);
      if (voice.endFrame > clockFrame) {
        handle.stopVoice();
      }
    });
    nextRefreshFrame = clockFrame + REFRESH_INTERVAL_FRAMES;
  }

  return {
    refresh,
    refreshIfDue(source) {
      if (engine.getClockFrame() >= nextRefreshFrame) {
        refresh(source);
      }
    },
    requestRefresh() {
      nextRefreshFrame = 0;
    },
    triggerVoice(voice, sound) {
      entries.set(voice.id, { voice, handle: engine.triggerVoice(voice, sound) });
    },
    scheduleVoice,
    updateVoice(voice) {
      const entry = entries.get(voice.id);
      if (entry) {
        updateEntry(entry, voice);
      }
    },
    listScheduledVoices: () => Array.from(entries.values(), ({ voice }) => voice),
    stopVoice(voiceId) {
      entries.get(voiceId)?.handle.stopVoice();
      entries.delete(voiceId);
    },
    stopAllVoices() {
      entries.forEach(({ handle }) => handle.stopVoice());
      entries.clear();
    },
  };
}

function areEnvelopesEqual(first: Envelope, second: Envelope): boolean {
  return (
    first === second ||
    (first.length === second.length &&
      first.every(
        ({ frame, gain }, index) => frame === second[index].frame && gain === second[index].gain,
      ))
  );
}
