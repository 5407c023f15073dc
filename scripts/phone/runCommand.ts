import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const REACT_NATIVE_CLI = path.join(
  PROJECT_ROOT,
  'node_modules/react-native/cli.js',
);

/** Discards stdout; errors still reach the terminal. */
export const QUIET_OPTIONS: SpawnOptions = {
  stdio: ['ignore', 'ignore', 'inherit'],
};

/** Runs a command on this process's terminal; rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: readonly string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    ...options,
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `"${[command, ...args].join(' ')}" exited with ${signal ?? `code ${exitCode}`}.`,
    );
  }
}

export function runReactNativeCli(
  args: readonly string[],
  options?: SpawnOptions,
): Promise<void> {
  return runCommand(process.execPath, [REACT_NATIVE_CLI, ...args], options);
}
