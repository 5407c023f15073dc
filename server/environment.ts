import { pickBy } from 'es-toolkit';
import { z, type ZodType } from 'zod';

export const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Throws an error that names each missing or invalid variable. An empty one counts as missing. */
export function parseEnvironment<Settings>(
  schema: ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = schema.safeParse(pickBy(environment, Boolean), {
    error: issue => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(
      ['Invalid settings (see docs/server.md):', ...lines].join('\n'),
    );
  }
  return result.data;
}
