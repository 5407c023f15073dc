import { milliseconds } from 'date-fns/milliseconds';
import { MAX_VERSIONS_PER_PROMPT } from '../../../src/core/limits';
import type { PushRequest } from '../../../src/core/sync/messages';
import { openLibraryDatabase } from '../../../src/db/openLibraryDatabase';
import { nodeCrypto } from '../../nodeLibrary';
import type { RestorableConnection } from './RestorableConnection';
import { SeededRandom } from './SeededRandom';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedServer, type SimulationBackend } from './SimulatedServer';
import { TextOracle } from './TextOracle';

const START_TIME = Date.UTC(2026, 0, 1);
const LOWERED_VERSION_COUNT = 3;
const BATCH_SIZES = [2, 7, 1_000];
const CLOCK_SKEWS = [
  { seconds: 0 },
  { minutes: 5 },
  { minutes: -5 },
  { days: 45 },
  { days: -45 },
].map(milliseconds);

/** What a seed turns on. Varying the mix finds more faults than running everything at once. */
export interface RunProfile {
  /** Only the first device writes, and nothing is restored, rejected or purged by age. */
  isSingleWriter: boolean;
  canRestoreServer: boolean;
  canRestoreDevices: boolean;
  canRejectItems: boolean;
  canPrune: boolean;
  /** The kind of user action that is most frequent. */
  focus: 'text' | 'deletion' | 'categories' | 'tags' | 'presets';
}

function chooseProfile(random: SeededRandom): RunProfile {
  const isSingleWriter = random.nextBoolean(0.15);
  return {
    isSingleWriter,
    canRestoreServer: !isSingleWriter && random.nextBoolean(0.4),
    canRestoreDevices: !isSingleWriter && random.nextBoolean(0.4),
    canRejectItems: !isSingleWriter && random.nextBoolean(0.3),
    canPrune: random.nextBoolean(),
    focus:
      random.pickItem([
        'text',
        'text',
        'deletion',
        'deletion',
        'categories',
        'tags',
        'presets',
      ] as const) ?? 'text',
  };
}

/** Everything in one run. */
export class SimulationState {
  time = START_TIME;
  readonly random: SeededRandom;
  readonly profile: RunProfile;
  readonly server: SimulatedServer;
  readonly devices: SimulatedDevice[] = [];
  readonly oracle = new TextOracle();
  /** Requests that the network has yet to deliver, or will deliver again. */
  readonly delayedPushes: PushRequest[] = [];
  private textCount = 0;

  constructor(seed: number, backend: SimulationBackend) {
    this.random = new SeededRandom(seed);
    this.profile = chooseProfile(this.random);
    this.server = new SimulatedServer(backend, {
      getTime: () => this.time,
      createUuid: () => this.random.nextUuid(),
      maxVersionCount: this.profile.canPrune
        ? LOWERED_VERSION_COUNT
        : MAX_VERSIONS_PER_PROMPT,
      pageRecordCount: 3 * this.chooseBatchSize(),
    });
  }

  createUniqueText(prefix: string): string {
    this.textCount += 1;
    return `${prefix} ${this.textCount}`;
  }

  async addDevice(connection: RestorableConnection): Promise<void> {
    const name = `device ${this.devices.length}`;
    const clockSkew = this.random.pickItem(CLOCK_SKEWS) ?? 0;
    connection.restoreFreshInstall();
    const db = await openLibraryDatabase({
      connection,
      crypto: { ...nodeCrypto, createUuid: () => this.random.nextUuid() },
      identity: { deviceId: name, deviceName: name },
      getTime: () => this.time + clockSkew,
    });
    this.devices.push(
      new SimulatedDevice(db, connection, this.chooseBatchSize()),
    );
  }

  private chooseBatchSize(): number {
    return this.random.pickItem(BATCH_SIZES) ?? 1;
  }
}
