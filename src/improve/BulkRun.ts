// Improves several prompts, each in its own ImproveSession.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatNumber } from '../core/formatCount';
import { MAX_BULK_IMPROVE_PROMPTS } from '../core/limits';
import { throwIfInvalid } from '../core/normalizeText';
import { getPromptHeaders } from '../db/prompts';
import type { UndoableResult } from '../db/undo';
import {
  getBulkStatus,
  isInProgress,
  isReviewable,
  needsRequest,
  type BulkStatus,
} from './bulkStatus';
import { acceptAttempt, restoreAttempts } from './decisions';
import { ImproveSession } from './ImproveSession';
import type { ImproveChoice, SessionDependencies } from './sessionState';

const MAX_CONCURRENT_REQUESTS = 2;

export interface BulkItem extends BulkStatus {
  session: ImproveSession;
  title: string;
}

interface BulkState {
  step: 'choose' | 'progress';
  items: BulkItem[];
  /** The session that is displayed in place of the list. */
  activeSession: ImproveSession | null;
}

export function getBulkSizeError(promptCount: number): string | null {
  return promptCount > MAX_BULK_IMPROVE_PROMPTS
    ? `You can improve up to ${MAX_BULK_IMPROVE_PROMPTS} prompts at a time, and ${formatNumber(promptCount)} are selected.`
    : null;
}

export class BulkRun {
  readonly store: StoreApi<BulkState>;
  private readonly dependencies: SessionDependencies;
  private queue: ImproveSession[] = [];

  static async load(
    dependencies: SessionDependencies,
    promptIds: readonly string[],
  ): Promise<BulkRun> {
    throwIfInvalid(getBulkSizeError(promptIds.length));
    const prompts = await getPromptHeaders(dependencies.db, promptIds);
    const sessions = await Promise.all(
      prompts.map(({ id }) => ImproveSession.load(dependencies, id)),
    );
    return new BulkRun(dependencies, sessions);
  }

  private constructor(
    dependencies: SessionDependencies,
    sessions: ImproveSession[],
  ) {
    this.dependencies = dependencies;
    const items = sessions.map(session => this.createItem(session));
    this.store = createStore<BulkState>(() => ({
      step: items.some(needsRequest) ? 'choose' : 'progress',
      items,
      activeSession: null,
    }));
    for (const session of sessions) {
      session.store.subscribe((state, previousState) => {
        // Streamed text does not change a row.
        if (state.step !== 'wait' || previousState.step !== 'wait') {
          this.updateItems([session]);
        }
        // After Undo the suggestion is listed again, so it must survive closing the sheet.
        if (previousState.step === 'accepted' && state.step === 'review') {
          restoreAttempts(session).catch(dependencies.onStorageError);
        }
      });
    }
  }

  /** Sends every prompt that is unsent or has failed. Resolves when the last request ends. */
  async sendRequests(choice: ImproveChoice): Promise<void> {
    const { items } = this.store.getState();
    if (items.some(isInProgress)) {
      return;
    }
    const queue = items.filter(needsRequest).map(item => item.session);
    this.queue = queue;
    this.updateItems(queue);
    this.showStep('progress');

    async function drainQueue(): Promise<void> {
      while (queue.length > 0) {
        await queue.shift()?.improvePrompt(choice);
      }
    }
    await Promise.all(
      Array.from({ length: MAX_CONCURRENT_REQUESTS }, drainQueue),
    );
  }

  stopRequests(): void {
    this.updateItems(this.queue.splice(0));
    for (const { session } of this.store.getState().items) {
      session.stopRequest();
    }
  }

  /** Accepts the suggestions that have no warning. Undo also returns them to Review. */
  async acceptReadyItems(): Promise<UndoableResult> {
    const results: UndoableResult[] = [];
    const { items } = this.store.getState();
    for (const { session } of items.filter(item => item.kind === 'ready')) {
      const result = await acceptAttempt(session).catch(
        this.dependencies.onStorageError,
      );
      if (result) {
        results.push(result);
      }
    }
    return {
      changedCount: results.length,
      async undo() {
        await Promise.all(results.map(result => result.undo()));
      },
    };
  }

  showStep(step: BulkState['step']): void {
    this.store.setState({ step });
  }

  openSession(activeSession: ImproveSession | null): void {
    this.store.setState({ activeSession });
  }

  /** Returns to the list if no later prompt awaits review. */
  openNextReviewable(): void {
    const { items, activeSession } = this.store.getState();
    const index = items.findIndex(item => item.session === activeSession);
    this.openSession(
      items.slice(index + 1).find(isReviewable)?.session ?? null,
    );
  }

  private createItem(session: ImproveSession): BulkItem {
    const state = session.store.getState();
    return {
      session,
      title: state.prompt.title,
      ...getBulkStatus(state, this.queue.includes(session)),
    };
  }

  private updateItems(sessions: readonly ImproveSession[]): void {
    this.store.setState(({ items }) => ({
      items: items.map(item =>
        sessions.includes(item.session) ? this.createItem(item.session) : item,
      ),
    }));
  }
}
