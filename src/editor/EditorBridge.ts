// The app's end of the bridge. It outlives any one page, so a new page resumes where the last ended.
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../device/DeviceServices';
import type { WebViewHandle } from '../device/views';
import { DocumentReplicator } from './DocumentReplicator';
import type { EditorSession } from './EditorSession';
import type {
  AppMessage,
  EditorAppearance,
  EditorCommand,
  PageEvent,
  PageMessage,
  PageStatus,
  SearchQuery,
} from './messages';

const FLUSH_TIMEOUT_MS = 1_000;

export class EditorBridge {
  /** Null until the page displays a prompt. */
  readonly statusStore = createStore<PageStatus | null>(() => null);
  private page: WebViewHandle | null = null;
  private isPageReady = false;
  private flushCallbacks: (() => void)[] = [];
  private readonly replicator: DocumentReplicator;
  /** The latest message of each type that a new page also needs. */
  private readonly setupMessages = new Map<string, AppMessage>();

  constructor(private readonly session: EditorSession) {
    this.replicator = new DocumentReplicator(session, message =>
      this.postMessage(message),
    );
  }

  /** Call when a web view mounts. Nothing is sent until its page reports that it is ready. */
  attachPage(page: WebViewHandle): Unsubscribe {
    this.page = page;
    const unsubscribe = this.session.store.subscribe(() =>
      this.replicator.updatePage(),
    );
    return () => {
      unsubscribe();
      this.isPageReady = false;
      this.statusStore.setState(null);
    };
  }

  handleMessage(json: string, onEvent: (event: PageEvent) => void): void {
    const message: PageMessage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        return this.initializePage();
      case 'flushed':
        return this.flushCallbacks.shift()?.();
      case 'status':
        return this.statusStore.setState(message.status);
      case 'event':
        return onEvent(message.event);
      default:
        return this.replicator.handleMessage(message);
    }
  }

  /** Resolves once every edit made so far has arrived, or after a timeout if the page is unresponsive. */
  async flushPage(): Promise<void> {
    if (this.isPageReady) {
      await new Promise<void>(resolve => {
        this.flushCallbacks.push(resolve);
        this.postMessage({ type: 'flush' });
        setTimeout(resolve, FLUSH_TIMEOUT_MS);
      });
    }
  }

  setAppearance(appearance: EditorAppearance): void {
    this.postSetupMessage({ type: 'setAppearance', appearance });
  }

  setFocus(isFocused: boolean): void {
    if (isFocused && this.isPageReady) {
      this.page?.requestFocus();
    }
    this.postMessage({ type: 'setFocus', isFocused });
  }

  runCommand(command: EditorCommand): void {
    this.setFocus(true);
    this.postMessage({ type: 'runCommand', command });
  }

  setSearchQuery(query: SearchQuery): void {
    this.postSetupMessage({ type: 'setSearchQuery', query });
  }

  moveToMatch(step: 1 | -1): void {
    this.postMessage({ type: 'moveToMatch', step });
  }

  replaceMatches(replacement: string, scope: 'current' | 'all'): void {
    this.postMessage({ type: 'replaceMatches', replacement, scope });
  }

  private postMessage(message: AppMessage): void {
    if (this.isPageReady) {
      this.page?.postMessage(JSON.stringify(message));
    }
  }

  private postSetupMessage(message: AppMessage): void {
    this.setupMessages.set(message.type, message);
    this.postMessage(message);
  }

  private initializePage(): void {
    this.isPageReady = true;
    this.flushCallbacks = [];
    this.setupMessages.forEach(message => this.postMessage(message));
    this.replicator.initializePage();
  }
}
