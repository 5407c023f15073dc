import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

interface ScriptResult {
  exitCode: number | null;
  /** Standard output and standard error, interleaved. */
  output: string;
}

export interface ScriptProcess {
  /** Resolves when the process has exited. */
  result: Promise<ScriptResult>;
  /** Resolves to the first capture group of `pattern` once standard output matches it. */
  waitForOutput(pattern: RegExp): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<ScriptResult>;
}

/** Runs a TypeScript entry point. Of this process's variables it inherits only PATH and PG*. */
export function startScript(
  scriptPath: string,
  environment: Record<string, string>,
  args: string[] = [],
): ScriptProcess {
  const inheritedEntries = Object.entries(process.env).filter(([name]) =>
    /^(PATH$|PG)/.test(name),
  );
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...args],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...Object.fromEntries(inheritedEntries), ...environment },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));

  return {
    result,
    async waitForOutput(pattern) {
      while (!pattern.test(output)) {
        const hasExited = await Promise.race([
          once(child.stdout, 'data').then(() => false),
          result.then(() => true),
        ]);
        if (hasExited) {
          throw new Error(
            `${scriptPath} exited before printing ${pattern}:\n${output}`,
          );
        }
      }
      return output.match(pattern)?.[1] ?? '';
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return result;
    },
  };
}
