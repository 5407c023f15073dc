// A loopback server that answers in each AI vendor's wire format. dev/README.md lists its triggers.
import { attempt, chunk } from 'es-toolkit';
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import {
  createBuiltinModel,
  type BuiltinModel,
} from '../../server/ai/builtinModel';
import type { VendorKind } from '../../src/core/records';
import { allowPreviewOrigin, LOOPBACK_HOST } from '../loopback';
import { planReply, type ReplyPlan } from './planReply';
import { anthropicSimulator } from './vendors/anthropic';
import {
  deepseekSimulator,
  selfHostedSimulator,
  STAND_IN_MODEL_NAME,
} from './vendors/chatCompletions';
import { googleSimulator } from './vendors/google';
import { openAiSimulator } from './vendors/openai';
import type { HttpErrorName, VendorSimulator } from './vendors/VendorSimulator';

interface AiStandIn {
  url: string;
  vendorUrls: Record<VendorKind, string>;
  builtinModel: BuiltinModel;
  stop(): Promise<void>;
}

const SIMULATORS = {
  deepseek: deepseekSimulator,
  openai: openAiSimulator,
  anthropic: anthropicSimulator,
  google: googleSimulator,
  builtin: selfHostedSimulator,
};

const NORMAL_RATE = { chunkCount: 8, intervalMs: 20 };
const SLOW_RATE = { chunkCount: 20, intervalMs: 500 };
const KEEP_ALIVE_INTERVAL_MS = 1_000;
/** Longer than axios's progress throttle, so the client has read the text before the disconnect. */
const DISCONNECT_DELAY_MS = 500;

function waitDuration(durationMs: number): Promise<void> {
  return setTimeout(durationMs, undefined, { ref: false });
}

async function* generateEvents(
  simulator: VendorSimulator,
  { text, ending, delayMs, isSlow }: ReplyPlan,
): AsyncGenerator<string> {
  yield simulator.streamStart + simulator.keepAlive;
  if (delayMs === undefined) {
    const { chunkCount, intervalMs } = isSlow ? SLOW_RATE : NORMAL_RATE;
    const chunkLength = Math.ceil(text.length / chunkCount) || 1;
    for (const characters of chunk([...text], chunkLength)) {
      yield simulator.encodeText(characters.join(''));
      await waitDuration(intervalMs);
    }
  } else {
    await waitDuration(delayMs);
    yield simulator.encodeText(text);
  }

  while (ending === 'hang') {
    await waitDuration(KEEP_ALIVE_INTERVAL_MS);
    yield simulator.keepAlive;
  }
  if (ending === 'disconnect') {
    await waitDuration(DISCONNECT_DELAY_MS);
    throw new Error('The disconnect trigger destroys the connection.');
  }
  yield simulator.streamEndings[ending];
}

function registerVendorRoutes(
  app: FastifyInstance,
  keyPrefix: string,
  simulator: VendorSimulator,
): void {
  /** Returns the part of the key after `keyPrefix`, or undefined for an invalid key. */
  function readKeyTrigger(request: FastifyRequest): string | undefined {
    const apiKey = simulator.readApiKey(request.headers);
    return apiKey?.startsWith(keyPrefix)
      ? apiKey.slice(keyPrefix.length)
      : undefined;
  }

  function sendError(
    reply: FastifyReply,
    name: HttpErrorName | 'invalid-request',
  ): FastifyReply {
    const apiKey = simulator.readApiKey(reply.request.headers) ?? '';
    const [status, body] = simulator.getErrorResponses(apiKey)[name];
    return reply.code(status).send(body);
  }

  app.get<{ Querystring: Record<string, string> }>(
    `${simulator.basePath}/models`,
    async (request, reply) => {
      const keyTrigger = readKeyTrigger(request);
      if (keyTrigger === undefined || keyTrigger === 'busy') {
        return sendError(reply, keyTrigger ?? 'bad-key');
      }
      return simulator.getModelPage(request.query);
    },
  );

  app.post(
    simulator.basePath + simulator.completionRoute,
    async (request, reply) => {
      const keyTrigger = readKeyTrigger(request);
      if (keyTrigger === undefined) {
        return sendError(reply, 'bad-key');
      }
      const [, input] = attempt(() => simulator.parseRequest(request));
      if (!input) {
        return sendError(reply, 'invalid-request');
      }
      if (!simulator.textModels.includes(input.model)) {
        return sendError(reply, 'unknown-model');
      }
      const plan = planReply(input, keyTrigger);
      if (plan.httpError) {
        return sendError(reply, plan.httpError);
      }
      return reply
        .type('text/event-stream; charset=utf-8')
        .send(Readable.from(generateEvents(simulator, plan)));
    },
  );
}

export async function startAiStandIn(): Promise<AiStandIn> {
  const app = Fastify({ forceCloseConnections: true });
  allowPreviewOrigin(app);
  for (const [name, simulator] of Object.entries(SIMULATORS)) {
    registerVendorRoutes(app, `test-${name}-`, simulator);
  }
  const url = await app.listen({ host: LOOPBACK_HOST, port: 0 });

  return {
    url,
    vendorUrls: {
      deepseek: url + deepseekSimulator.basePath,
      openai: url + openAiSimulator.basePath,
      anthropic: url + anthropicSimulator.basePath,
      google: url + googleSimulator.basePath,
    },
    builtinModel: createBuiltinModel({
      provider: 'openai-compatible',
      baseUrl: url + selfHostedSimulator.basePath,
      apiKey: 'test-builtin-0000',
      model: STAND_IN_MODEL_NAME,
      vendorName: STAND_IN_MODEL_NAME,
    }),
    stop: () => app.close(),
  };
}
