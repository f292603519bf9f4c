import { spawnSync } from 'node:child_process';

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a program in view, and ends this process if it fails. */
export function run(program: string, args: readonly string[]): void {
  const { status, error } = spawnSync(program, args, {
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_EXPO },
    shell: process.platform === 'win32',
  });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}
