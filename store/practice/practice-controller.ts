import { createStore, type StoreApi } from 'zustand/vanilla';

import { getScenarioLines } from '@/domain/catalog/catalog';
import { type PracticePlan, selectLines } from '@/domain/practice/practice-plan';
import { createPracticeState, reducePractice } from '@/domain/practice/practice-reducer';
import {
  getCurrentLine,
  hasEnded,
  isRunning,
  shouldStore,
} from '@/domain/practice/practice-selectors';
import type { PracticeEvent, PracticeState, TurnResult } from '@/domain/practice/practice.types';
import type { AppRuntime } from '@/store/app-runtime';
import { verifyScenarioAudio } from '@/store/scenario-audio';

import { prepareCapture } from './capture';
import { type RunningTurn, startTurn } from './running-turn';
import { createSessionWriter } from './session-writer';
import { createStopwatch } from './stopwatch';

/** `empty`: the session had no attempt and was deleted. `unsaved`: a write failed. */
type SessionOutcome = 'saved' | 'empty' | 'unsaved';

export interface PracticeStoreState extends PracticeState {
  /** Set when the session has ended and its queued writes have settled. */
  outcome: SessionOutcome | null;
}

export interface PracticeController {
  sessionId: string;
  store: StoreApi<PracticeStoreState>;
  dispatch: (event: PracticeEvent) => void;
  /** Starts the first turn. Returns the function that releases audio, listeners and recordings. */
  start: () => () => void;
}

/** Performs the side effects of the reducer's transitions for one session. */
export function createPracticeController(
  runtime: AppRuntime,
  plan: PracticePlan,
): PracticeController {
  const { audioEnvironment, audioPlayer, recognizer, historyStore, settingsStore } = runtime;
  const isFeedbackEnabled = settingsStore.getState().settings.feedbackEnabled;
  const lines = selectLines(plan, getScenarioLines(plan.scenarioId));
  const startIndex = plan.resume ? plan.resume.nextLineOrder - 1 : 0;
  const store = createStore<PracticeStoreState>(() => ({
    ...createPracticeState(lines, plan.options, startIndex),
    outcome: null,
  }));
  const writer = createSessionWriter(runtime, plan);
  const stopwatch = createStopwatch(plan.resume?.activeMs ?? 0);
  let runningTurn: RunningTurn | null = null;

  function dispatch(event: PracticeEvent): void {
    const previousState = store.getState();
    const state = reducePractice(previousState, event);
    if (state === previousState) return;
    store.setState(state);

    stopwatch.setRunning(state.phase !== 'paused' && !hasEnded(state));
    if (event.type === 'turnFinished') saveResult(previousState, event.result);

    const isNewTurn = state.turnId !== previousState.turnId;
    if (isNewTurn || !isRunning(state)) cancelTurn();
    if (isNewTurn) runningTurn = startCurrentTurn(state);
    if (state.isAdvanceRequested) runningTurn?.closeWindow();
    if (hasEnded(state)) void saveEnd(state).then((outcome) => store.setState({ outcome }));
  }

  function startCurrentTurn(state: PracticeState): RunningTurn {
    return startTurn({
      services: runtime,
      line: getCurrentLine(state),
      options: state.turnOptions,
      isFeedbackEnabled,
      getPartialWords: () => store.getState().partialWords,
      dispatch,
    });
  }

  function cancelTurn(): void {
    runningTurn?.cancel();
    runningTurn = null;
  }

  function saveResult(state: PracticeState, result: TurnResult): void {
    if (result.kind === 'skipped') void verifyScenarioAudio(runtime, plan.scenarioId);
    if (!shouldStore(state, result)) return;
    writer
      .saveAttempt(state, result, stopwatch.getElapsedMs())
      .then(() => dispatch({ type: 'saveSettled', hasFailed: false }), reportSaveFailure);
  }

  function reportSaveFailure(): void {
    dispatch({ type: 'saveSettled', hasFailed: true });
    // After the session ends, the Practice screen unmounts and cannot show its banner.
    if (hasEnded(store.getState())) {
      runtime.toastStore.getState().showToast('Your last attempt was not saved.');
    }
  }

  async function saveEnd(state: PracticeState): Promise<SessionOutcome> {
    const writeResult = await writer.saveEnd(state, stopwatch.getElapsedMs()).catch(() => null);
    if (writeResult === 'saved') return 'saved';
    // Without attempts a failed write loses nothing: recovery deletes the session later.
    return state.attemptCount === 0 && !plan.resume ? 'empty' : 'unsaved';
  }

  function start(): () => void {
    const requestPause = (): void => dispatch({ type: 'pauseRequested' });
    const unsubscribers = [
      audioEnvironment.onInterruption(requestPause),
      recognizer.onInterruption(requestPause),
      recognizer.onPartial((words) => dispatch({ type: 'partialReceived', words })),
    ];
    historyStore.setState({ openSessionId: writer.sessionId });
    dispatch({ type: 'playRequested' });
    // The first attempt repeats a failed insert and reports its own failure.
    writer.saveStart().catch(() => undefined);
    void verifyScenarioAudio(runtime, plan.scenarioId);
    if (isFeedbackEnabled) prepareCapture(recognizer, getCurrentLine(store.getState()));

    return () => {
      requestPause();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      historyStore.setState({ openSessionId: null });
      void recognizer.deleteRecordings();
      void audioPlayer.releaseSession();
    };
  }

  return { sessionId: writer.sessionId, store, dispatch, start };
}
