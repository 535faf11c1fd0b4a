import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const HASHED_FILE = /[.-][0-9a-f]{32}\.\w+$/

/** Serves the app's web build. A page address that names no file gets the app, which routes it. */
export async function webAppRouter(
  server: FastifyInstance,
  { root }: { root: string },
): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'Cache-Control',
        HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      )
      response.setHeader('X-Content-Type-Options', 'nosniff')
    },
  })
  server.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'Nothing is at this address.' }),
  )
}
