import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'
import Fastify, { type FastifyInstance } from 'fastify'
import type { Backend, Log } from './core/backend'
import type { Config } from './core/config'
import { answerErrors } from './core/errors'
import { createMailer } from './core/mailer'
import { HOUR_MS, MINUTE_MS } from './core/time'
import { openDatabase } from './db'
import { prepareFileFolders } from './repositories/files'
import { apiRouter } from './routers/api'
import { webAppRouter } from './routers/webApp'
import { clearLeftovers } from './services/housekeeping'

const WEB_BUILD = fileURLToPath(new URL('../../frontend/dist/web', import.meta.url))

function ownAddress(server: FastifyInstance, host: string): string {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host
  const { port } = server.server.address() as AddressInfo
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`
}

/** The API and the web app on a migrated database, ready to listen. */
export async function buildServer(
  config: Config,
  log: Log = console,
): Promise<{ server: FastifyInstance; backend: Backend }> {
  const server = Fastify({
    trustProxy: config.trustedProxies,
    // Only a silent connection is dropped, so a large file can take as long as it needs.
    connectionTimeout: 2 * MINUTE_MS,
  })
  await prepareFileFolders(config.dataDir)
  const backend: Backend = {
    config,
    db: await openDatabase(config.database, log),
    mailer: createMailer(config, log),
    publicUrl: () => config.publicUrl ?? ownAddress(server, config.host),
  }
  const tidy = (): Promise<void> =>
    clearLeftovers(backend).catch((error) => log.error('Clearing expired data failed.', error))
  await tidy()
  const hourly = setInterval(tidy, HOUR_MS).unref()
  server.addHook('onClose', async () => {
    clearInterval(hourly)
    await backend.db.destroy()
  })
  answerErrors(server, log)
  void server.register(apiRouter, { backend })
  void server.register(webAppRouter, { root: WEB_BUILD })
  return { server, backend }
}
