import { buildServer } from './buildServer'
import { readConfig } from './core/config'

/** How long requests in flight get to finish. A device sends again whatever is cut off. */
const SHUTDOWN_GRACE_MS = 8000

// The database holds clients' contracts, and DATA_DIR may be a folder that others can read.
process.umask(0o077)

try {
  const config = readConfig(process.env)
  const { server, backend } = await buildServer(config)
  await server.listen({ host: config.host, port: config.port })
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(), SHUTDOWN_GRACE_MS).unref()
      void server.close()
    })
  }
  console.log(`Deal Workspace is running at ${backend.publicUrl()}`)
  console.log(`Shared workspaces keep their files in ${config.dataDir}`)
} catch (error) {
  // A refused connection to a name with several addresses has only a code.
  const { message, code } = error as NodeJS.ErrnoException
  console.error(
    `Deal Workspace could not start. Check the settings in docs/hosting.md.\n${message || code}`,
  )
  process.exit(1)
}
