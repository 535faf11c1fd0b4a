import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

const pathOf = (file: string) => fileURLToPath(new URL(`../../${file}`, import.meta.url))

const FROM_SOURCE = ['--import', 'tsx', pathOf('src/main.ts')]
/** What the package ships. It needs a build first. */
export const AS_BUILT = [pathOf('dist/command.mjs')]

/** The server as a host runs it, in a process of its own. `env` includes a `TestStorage`'s. */
export async function startServerProcess(env: Record<string, string>, program = FROM_SOURCE) {
  const child = spawn(process.execPath, program, {
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_FACTOR: '1000',
      ...env,
    },
  })
  const exited = once(child, 'close')
  let output = ''
  const url = await new Promise<string>((running, failed) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const address = /running at (\S+)\n/.exec((output += chunk))?.[1]
        if (address) running(address)
      })
    }
    void exited.then(([code]) => failed(new Error(`The server ended with ${code}: ${output}`)))
  })
  return {
    url,
    pid: child.pid!,
    /** Gives the exit code, or null where the signal ended it. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal)
      return (await exited)[0]
    },
  }
}
