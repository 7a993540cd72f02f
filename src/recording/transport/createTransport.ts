import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { createPreloader } from '@/src/audio/engine/preloader';
import { createScheduler, type VoiceSource } from '@/src/audio/engine/scheduler';
import { NO_PAD_INDEX } from '@/src/audio/engine/soundVoice';
import { getVoiceSample } from '@/src/audio/plan/voice';
import type { TakeRecorder } from '@/src/recording/take/takeRecorder';
import type { Sequence } from '@/src/storage/records/sequence';

import { createLiveHits } from './liveHits';
import { createLiveVoices } from './liveVoices';
import { getClickSound } from './metronome';
import { createPadLights } from './padLights';
import { createPadTouches } from './padTouches';
import { createSession, type Session } from './session';
import type { Transport, TransportDependencies, TransportState } from './transport';

const STOPPED_STATE: TransportState = {
  status: 'stopped',
  sequenceId: null,
  lengthMs: 0,
  countInBeat: null,
};

export function createTransport(dependencies: TransportDependencies): Transport {
  const { engine, getSamples, onError } = dependencies;
  const { setState, ...store } = createStore<TransportState>(() => STOPPED_STATE);
  const reportedPlayOnlyPads = new Set<number>();
  let session: Session | null = null;

  const scheduler = createScheduler(engine);
  const preloadIfDue = createPreloader(engine);
  const padLights = createPadLights();
  const liveVoices = createLiveVoices(scheduler);
  const liveHits = createLiveHits(liveVoices, () => session?.getSequence().volume ?? 1);
  const padTouches = createPadTouches({
    ...dependencies,
    liveHits,
    getTimeline: () => getStartedSession()?.playback.getTimeline(),
    getLatencyFrames: () => session?.getLatencyFrames() ?? 0,
    onPlayOnlyPress: reportPlayOnlyPad,
  });

  const voiceSource: VoiceSource = {
    listVoices(range) {
      const plannedVoices = getStartedSession()?.playback.listVoices(range) ?? [];
      const clicks = getStartedSession()?.listClicks(range) ?? [];
      return [...clicks, ...liveVoices.mergeVoices(plannedVoices, range.startFrame)];
    },
    getSound: (voice) =>
      voice.padIndex === NO_PAD_INDEX ? getClickSound(voice) : getVoiceSample(voice, getSamples()),
  };

  function getStartedSession(): Session | null {
    return session?.isStarted() ? session : null;
  }

  function publishState(): void {
    const state = session?.getState(engine.getClockFrame()) ?? STOPPED_STATE;
    if (!isEqual(state, store.getState())) {
      setState(state, true);
    }
  }

  function reportPlayOnlyPad(padIndex: number): void {
    if (session?.getRecorder() && !reportedPlayOnlyPads.has(padIndex)) {
      reportedPlayOnlyPads.add(padIndex);
      dependencies.onPlayOnlyHit(padIndex);
    }
  }

  async function startSession(sequence: Sequence, startsWithTake: boolean): Promise<void> {
    if (session) {
      stop();
    }
    const newSession = createSession(dependencies, sequence, startsWithTake);
    session = newSession;
    if (!newSession.needsPreload) {
      // The clock waits for the output, so a hit at 0 ms is inside the take even before it runs.
      newSession.start(engine.getClockFrame());
    }
    publishState();
    try {
      await Promise.all([engine.resume(), newSession.preload()]);
    } catch (error) {
      stop();
      onError(error);
    }
    if (session === newSession && newSession.needsPreload) {
      newSession.start(engine.getClockFrame());
      scheduler.refresh(voiceSource);
    }
  }

  async function saveTake(recorder: TakeRecorder, sequence: Sequence | null): Promise<void> {
    if (sequence) {
      await dependencies.onTakeCommitted(sequence);
    }
    await recorder.deleteJournal();
  }

  function commitTake(takeSession: Session): void {
    const recorder = takeSession.getRecorder();
    if (!recorder) {
      return;
    }
    const clockFrame = engine.getClockFrame();
    const hits = [...liveHits.takeCompleteHits(clockFrame), ...liveHits.listOpenHits(clockFrame)];
    hits.forEach(recorder.addHit);
    reportedPlayOnlyPads.clear();
    saveTake(recorder, takeSession.closeTake(clockFrame)).catch(onError);
  }

  function commitTakeAndPlay(takeSession: Session): void {
    commitTake(takeSession);
    if (takeSession.getSequence().layers.length === 0) {
      stop();
    } else {
      scheduler.refresh(voiceSource);
    }
  }

  function stop(): void {
    const stoppedSession = session;
    session = null;
    scheduler.stopAllVoices();
    if (stoppedSession) {
      commitTake(stoppedSession);
    }
    padTouches.clear();
    liveHits.clear();
    reportedPlayOnlyPads.clear();
    padLights.update([], engine.getClockFrame());
    publishState();
  }

  function record(sequence: Sequence): void {
    const { status, sequenceId } = store.getState();
    const runningSession = sequenceId === sequence.id ? getStartedSession() : null;
    if (!runningSession || (status === 'playing' && sequence.layers.length === 0)) {
      startSession(sequence, true).catch(onError);
    } else if (status === 'playing') {
      runningSession.startTake(engine.getClockFrame() - runningSession.getLatencyFrames());
    } else if (status === 'countingIn') {
      stop();
    } else {
      commitTakeAndPlay(runningSession);
    }
    publishState();
  }

  function updateSequence(sequence: Sequence): void {
    if (session?.getSequence().id !== sequence.id || session.getSequence() === sequence) {
      return;
    }
    if (sequence.lengthMs === 0 && session.getSequence().lengthMs > 0) {
      session.getRecorder()?.deleteJournal().catch(onError);
      session = null;
      stop();
      return;
    }
    session.setSequence(sequence, engine.getClockFrame());
    scheduler.refresh(voiceSource);
    publishState();
  }

  function advanceTake(takeSession: Session, recorder: TakeRecorder, clockFrame: number): void {
    if (clockFrame < recorder.getEndFrame() + takeSession.getLatencyFrames()) {
      recorder.saveJournalIfDue(clockFrame, liveHits.listOpenHits);
    } else if (recorder.endsOnBarLine) {
      commitTakeAndPlay(takeSession);
    } else {
      stop();
      dependencies.onTakeLimitReached();
    }
  }

  function runTick(): void {
    const clockFrame = engine.getClockFrame();
    const completeHits = liveHits.takeCompleteHits(clockFrame);
    const recorder = session?.getRecorder();
    padLights.update(scheduler.listScheduledVoices(), clockFrame);
    padTouches.advance(clockFrame);
    if (session && recorder) {
      session.recordHits(completeHits, clockFrame);
      advanceTake(session, recorder, clockFrame);
    }
    scheduler.refreshIfDue(voiceSource);
    if (session?.isStarted()) {
      preloadIfDue(session.playback);
      publishState();
    }
  }

  engine.subscribeToTicks(runTick);
  engine.subscribeToSuspension(stop);

  return {
    ...store,
    ...padTouches.controls,
    play(sequence) {
      if (sequence.lengthMs > 0 && sequence.id !== store.getState().sequenceId) {
        startSession(sequence, false).catch(onError);
      }
    },
    record,
    stop,
    updateSequence,
    getPositionMs: () => session?.getPositionMs(engine.getClockFrame()) ?? 0,
    subscribeToPadLights: padLights.subscribe,
  };
}
