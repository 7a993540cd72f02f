import type { Scheduler } from '@/src/audio/engine/scheduler';
import type { Sound } from '@/src/audio/engine/sound';
import { chokeVoice } from '@/src/audio/plan/choking';
import { findVoiceToSteal } from '@/src/audio/plan/stealing';
import { releaseVoice, type Voice } from '@/src/audio/plan/voice';

/** The voices of live hits, which choke and steal like those of the plan. */
export type LiveVoices = {
  triggerVoice(voice: Voice, sound: Sound): void;
  scheduleVoice(voice: Voice, sound: Sound): void;
  /** Ignores a voice that has already been choked or stolen to silence. */
  updateVoice(voice: Voice): void;
  cancelVoice(voiceId: string): void;
  /** Returns the live voices and `plannedVoices` that sound after `clockFrame`, with their cuts. */
  mergeVoices(plannedVoices: readonly Voice[], clockFrame: number): readonly Voice[];
  clear(): void;
};

export function createLiveVoices(scheduler: Scheduler): LiveVoices {
  const liveVoices = new Map<string, Voice>();
  /** The frame at which each voice is choked or stolen. It outlasts the voice that caused it. */
  let cutFrames = new Map<string, number>();

  /** Keeps the cuts that have happened. Later ones are decided again, as their cause may be gone. */
  function keepPastCuts(voices: Voice[], clockFrame: number): void {
    const pastCutFrames = new Map<string, number>();
    for (const { id } of voices) {
      const cutFrame = cutFrames.get(id) ?? Infinity;
      if (cutFrame <= clockFrame) {
        pastCutFrames.set(id, cutFrame);
      }
    }
    cutFrames = pastCutFrames;
  }

  function applyCut(voice: Voice): Voice {
    const cutFrame = cutFrames.get(voice.id);
    return cutFrame === undefined ? voice : releaseVoice(voice, cutFrame);
  }

  function cutVoice(voice: Voice, frame: number): Voice {
    cutFrames.set(voice.id, frame);
    return releaseVoice(voice, frame);
  }

  function applyChokesAndSteals(sortedVoices: Voice[]): Voice[] {
    let activeVoices: Voice[] = [];
    for (const hit of sortedVoices) {
      activeVoices = activeVoices
        .filter((voice) => voice.endFrame > hit.startFrame)
        .map((voice) => (isChokedBy(voice, hit) ? cutVoice(voice, hit.startFrame) : voice));
      const stolenVoice = findVoiceToSteal(activeVoices, hit.startFrame);
      if (stolenVoice) {
        activeVoices[activeVoices.indexOf(stolenVoice)] = cutVoice(stolenVoice, hit.startFrame);
      }
      activeVoices.push(hit);
    }
    return sortedVoices.map(applyCut);
  }

  function chokeScheduledVoices(hit: Voice): void {
    for (const voice of scheduler.listScheduledVoices()) {
      if (voice !== hit && isChokedBy(voice, hit)) {
        scheduler.updateVoice(cutVoice(voice, hit.startFrame));
      }
    }
  }

  return {
    triggerVoice(voice, sound) {
      scheduler.triggerVoice(voice, sound);
      liveVoices.set(voice.id, voice);
      if (voice.chokeKey !== null) {
        chokeScheduledVoices(voice);
      }
      scheduler.requestRefresh();
    },
    scheduleVoice(voice, sound) {
      scheduler.scheduleVoice(voice, sound);
      liveVoices.set(voice.id, voice);
      scheduler.requestRefresh();
    },
    updateVoice(voice) {
      if (liveVoices.has(voice.id)) {
        liveVoices.set(voice.id, voice);
        scheduler.updateVoice(applyCut(voice));
      }
    },
    cancelVoice(voiceId) {
      liveVoices.delete(voiceId);
      scheduler.stopVoice(voiceId);
      scheduler.requestRefresh();
    },
    mergeVoices(plannedVoices, clockFrame) {
      if (liveVoices.size === 0 && cutFrames.size === 0) {
        return plannedVoices;
      }
      const allVoices = [...plannedVoices, ...liveVoices.values()];
      keepPastCuts(allVoices, clockFrame);
      const audibleVoices: Voice[] = [];
      for (const voice of allVoices.map(applyCut)) {
        if (voice.endFrame > clockFrame) {
          audibleVoices.push(voice);
        } else {
          liveVoices.delete(voice.id);
        }
      }
      audibleVoices.sort((first, second) => first.startFrame - second.startFrame);
      return applyChokesAndSteals(audibleVoices);
    },
    clear() {
      liveVoices.clear();
      cutFrames.clear();
    },
  };
}

function isChokedBy(voice: Voice, hit: Voice): boolean {
  return chokeVoice(voice, hit) !== voice;
}
