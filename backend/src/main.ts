import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'
import Fastify from 'fastify'
import { readConfig } from './core/config'
import { webAppRouter } from './routers/webApp'

try {
  const { host, port } = readConfig(process.env)
  const server = Fastify()
  await server.register(webAppRouter, {
    root: fileURLToPath(new URL('../../frontend/dist/web', import.meta.url)),
  })
  await server.listen({ host, port })
  console.log(
    `Deal Workspace is running at http://${host}:${(server.server.address() as AddressInfo).port}`,
  )
} catch (error) {
  console.error(`Deal Workspace could not start. Check PORT and HOST.\n${(error as Error).message}`)
  process.exitCode = 1
}
