// npm run simulate -- [--seeds N] [--from S] [--trace]
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { openSimulator } from '../dev/sync/simulation/simulator';
import { formatCount, formatNumber } from '../src/core/formatCount';

const PROGRESS_INTERVAL = 500;

const optionsSchema = z.object({
  seeds: z.coerce.number().int().positive().default(1_000),
  from: z.coerce.number().int().default(1),
  trace: z.boolean().default(false),
});

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string' },
      from: { type: 'string' },
      trace: { type: 'boolean' },
    },
  });
  const {
    seeds: seedCount,
    from: firstSeed,
    trace,
  } = optionsSchema.parse(values);
  const simulator = await openSimulator();
  const startTime = performance.now();
  const totals = { failureCount: 0, checkedTextCount: 0, conflictCount: 0 };

  for (let runCount = 1; runCount <= seedCount; runCount++) {
    const seed = firstSeed + runCount - 1;
    try {
      const result = await simulator.runSeed(seed, {
        onStep: trace ? description => console.log(description) : undefined,
      });
      totals.checkedTextCount += result.checkedTextCount;
      totals.conflictCount += result.conflictCount;
    } catch (error) {
      totals.failureCount += 1;
      process.exitCode = 1;
      console.error(`Seed ${seed} failed:`, trace ? error : String(error));
    }
    if (runCount % PROGRESS_INTERVAL === 0 || runCount === seedCount) {
      const seconds = Math.round((performance.now() - startTime) / 1_000);
      console.log(
        `${formatCount(runCount, 'seed')} in ${seconds} s: ${formatNumber(totals.failureCount)} failed, ` +
          `${formatCount(totals.checkedTextCount, 'text')} checked, ${formatCount(totals.conflictCount, 'conflict')}`,
      );
    }
  }
  await simulator.close();
}

runSimulation().catch(error => {
  console.error(
    error instanceof z.ZodError ? z.prettifyError(error) : String(error),
  );
  process.exitCode = 1;
});
