// The state machine of improving one prompt: Choose, Wait and Review. It never changes the prompt.
import { createStore } from 'zustand/vanilla';
import { ImproveError } from '../ai/ImproveError';
import { buildFixInstruction } from '../ai/variableCheck';
import {
  listAttempts,
  saveAttempts,
  type ImproveAttempt,
} from '../db/improveAttempts';
import { getPrompt, type StoredPrompt } from '../db/prompts';
import { joinPassages, type Passage } from '../text/passages';
import type { ImproveResult } from './improveService';
import {
  getSelectedAttempt,
  getSentOriginal,
  INITIAL_SESSION_STATE,
  type ImproveChoice,
  type SessionDependencies,
  type SessionRequest,
  type SessionState,
} from './sessionState';

export class ImproveSession {
  readonly promptId: string;
  readonly store = createStore(() => INITIAL_SESSION_STATE);
  readonly dependencies: SessionDependencies;
  private abortController = new AbortController();

  /** Starts in Review if attempts are waiting, otherwise in Choose. */
  static async load(
    dependencies: SessionDependencies,
    promptId: string,
  ): Promise<ImproveSession> {
    const session = new ImproveSession(dependencies, promptId);
    await session.reloadPrompt();
    const attempts = await listAttempts(dependencies.db, promptId);
    if (attempts.length > 0) {
      session.showLatestAttempt(attempts);
    }
    return session;
  }

  private constructor(dependencies: SessionDependencies, promptId: string) {
    this.dependencies = dependencies;
    this.promptId = promptId;
  }

  improvePrompt(choice: ImproveChoice): Promise<void> {
    return this.sendRequest({ choice });
  }

  refineAttempt(instruction: string): Promise<void> {
    const baseAttempt = this.getAttempt();
    return this.sendRequest({
      choice: { providerKind: baseAttempt.providerKind, instruction },
      baseAttempt,
    });
  }

  fixVariables(): Promise<void> {
    const { originalBody, reviewedText } = this.getAttempt();
    return this.refineAttempt(buildFixInstruction(originalBody, reviewedText));
  }

  async retryRequest(): Promise<void> {
    const { request } = this.store.getState();
    if (request) {
      await this.sendRequest(request);
    }
  }

  /** Takes effect at once: whatever the request returns afterwards is ignored. */
  stopRequest(): void {
    const { step, streamedText } = this.store.getState();
    if (step === 'wait') {
      this.abortController.abort();
      this.endRequest({
        kind: 'failure',
        error: new ImproveError('cancelled', streamedText),
      });
    }
  }

  showStep(step: Exclude<SessionState['step'], 'wait'>): void {
    this.store.setState({ step, notice: null });
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  selectAttempt(attemptIndex: number): void {
    this.store.setState({ attemptIndex, notice: null });
  }

  dropChanges(passages: readonly Passage[], droppedChangeIds: string[]): void {
    this.updateAttempt({
      droppedChangeIds,
      reviewedText: joinPassages(passages, droppedChangeIds),
    });
  }

  editSuggestion(text: string): void {
    this.updateAttempt({
      suggestion: text,
      reviewedText: text,
      droppedChangeIds: [],
    });
  }

  getAttempt(): ImproveAttempt {
    return getSelectedAttempt(this.store.getState());
  }

  /** Unsaved typing becomes a version first. */
  async reloadPrompt(): Promise<StoredPrompt | null> {
    await this.dependencies.flushEditor();
    const prompt = await getPrompt(this.dependencies.db, this.promptId);
    if (prompt) {
      this.store.setState({ prompt });
    }
    return prompt;
  }

  private async sendRequest(request: SessionRequest): Promise<void> {
    if (this.store.getState().step === 'wait') {
      return;
    }
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const { choice, baseAttempt } = request;
    this.store.setState({
      step: 'wait',
      request,
      streamedText: '',
      notice: null,
    });

    try {
      await this.reloadPrompt();
      const originalBody = getSentOriginal(this.store.getState());
      const result = await this.dependencies.service.improvePrompt({
        ...choice,
        body: baseAttempt?.reviewedText ?? originalBody,
        originalBody,
        signal,
        onText: text => {
          if (!signal.aborted) {
            this.store.setState({ streamedText: text });
          }
        },
      });
      if (!signal.aborted) {
        this.receiveResult(originalBody, result);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.endRequest({ kind: 'failure', error });
      }
    }
  }

  /** Returns to the step that made the request. */
  private endRequest(notice: SessionState['notice']): void {
    this.store.setState(({ request }) => ({
      step: request?.baseAttempt ? 'review' : 'choose',
      notice,
    }));
  }

  private receiveResult(originalBody: string, result: ImproveResult): void {
    if (result.isUnchanged) {
      this.endRequest({ kind: 'unchanged' });
      return;
    }
    const { db } = this.dependencies;
    const attempt = {
      id: db.crypto.createUuid(),
      promptId: this.promptId,
      originalBody,
      suggestion: result.text,
      reviewedText: result.text,
      droppedChangeIds: [],
      providerKind: result.providerKind,
      model: result.model,
      createdAt: db.getTime(),
    };
    this.showLatestAttempt([...this.store.getState().attempts, attempt]);
    this.persistAttempt(attempt);
  }

  private showLatestAttempt(attempts: ImproveAttempt[]): void {
    this.store.setState({
      step: 'review',
      attempts,
      attemptIndex: attempts.length - 1,
    });
  }

  private updateAttempt(changes: Partial<ImproveAttempt>): void {
    const updated = { ...this.getAttempt(), ...changes };
    this.store.setState(({ attempts }) => ({
      attempts: attempts.map(item => (item.id === updated.id ? updated : item)),
      notice: null,
    }));
    this.persistAttempt(updated);
  }

  private persistAttempt(attempt: ImproveAttempt): void {
    const { db, onStorageError } = this.dependencies;
    saveAttempts(db, [attempt]).catch(onStorageError);
  }
}
