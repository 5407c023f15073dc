// Limits on requests to the Built-in model, which bound what anonymous clients can cost the operator.
import { millisecondsInDay } from 'date-fns/constants';
import { incrementCounter } from '../db/counters';
import type { ServerDatabase } from '../db/database';
import { HttpError } from '../http/HttpError';

/** Requests per 24 hours, counted from a window's first request. */
export interface AiQuotas {
  perInstall: number;
  perAddress: number;
  total: number;
}

export const DEFAULT_AI_QUOTAS: AiQuotas = {
  perInstall: 100,
  perAddress: 500,
  total: 10_000,
};

interface QuotaClient {
  installId: string;
  address: string;
}

/** The fixed order keeps concurrent transactions from deadlocking. */
function getCounterKeys(client: QuotaClient): [keyof AiQuotas, string][] {
  return [
    ['perInstall', `ai install ${client.installId}`],
    ['perAddress', `ai address ${client.address}`],
    ['total', 'ai total'],
  ];
}

/** Counts one request against every quota, or rejects with a 429 and counts nothing. */
export async function consumeQuota(
  db: ServerDatabase,
  quotas: AiQuotas,
  client: QuotaClient,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    for (const [quotaName, key] of getCounterKeys(client)) {
      const { count } = await incrementCounter(
        transaction,
        key,
        millisecondsInDay,
      );
      if (count > quotas[quotaName]) {
        throw new HttpError(
          429,
          'dailyLimit',
          `The ${quotaName} quota of ${quotas[quotaName]} requests a day is exhausted.`,
        );
      }
    }
  });
}

export async function refundQuota(
  db: ServerDatabase,
  client: QuotaClient,
): Promise<void> {
  for (const [, key] of getCounterKeys(client)) {
    await db
      .updateTable('counters')
      .set(expression => ({ count: expression('count', '-', 1) }))
      .where('key', '=', key)
      .where('count', '>', 0)
      .execute();
  }
}
