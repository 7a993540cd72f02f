import type { Scheduler } from '@/src/audio/engine/scheduler';
import type { Sound } from '@/src/audio/engine/sound';
import { chokeVoice } from '@/src/audio/plan/choking';
import { findVoiceToSteal, MAX_VOICE_COUNT } from '@/src/audio/plan/stealing';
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

  function cutChokedVoices(sortedVoices: Voice[]): Voice[] {
    const lastVoicesByChokeKey = new Map<string | null, Voice>();
    for (const hit of sortedVoices) {
      const lastVoice = lastVoicesByChokeKey.get(hit.chokeKey);
      if (lastVoice && isChokedBy(lastVoice, hit)) {
        cutFrames.set(lastVoice.id, hit.startFrame);
      }
      lastVoicesByChokeKey.set(hit.chokeKey, hit);
    }
    return sortedVoices.map(applyCut);
  }

  function cutStolenVoices(sortedVoices: Voice[]): Voice[] {
    let candidates: Voice[] = [];
    for (const hit of sortedVoices) {
      if (candidates.length >= MAX_VOICE_COUNT) {
        const stolenVoice = findVoiceToSteal(candidates, hit.startFrame);
        if (stolenVoice) {
          cutFrames.set(stolenVoice.id, hit.startFrame);
        }
        candidates = candidates.filter(
          (voice) => voice !== stolenVoice && voice.endFrame > hit.startFrame,
        );
      }
      candidates.push(hit);
    }
    return sortedVoices.map(applyCut);
  }

  function chokeScheduledVoices(hit: Voice): void {
    for (const voice of scheduler.listScheduledVoices()) {
      if (voice !== hit && isChokedBy(voice, hit)) {
        cutFrames.set(voice.id, hit.startFrame);
        scheduler.updateVoice(applyCut(voice));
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
      return cutStolenVoices(cutChokedVoices(audibleVoices));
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
