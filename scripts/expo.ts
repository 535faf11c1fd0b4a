import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'

const cli = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Runs Expo's CLI without its network calls. */
export function runExpo(args: string[], cwd = 'frontend'): void {
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}
