import { fileKeyField, idField } from '@deal-workspace/shared'
import { z } from 'zod'
import { findFile, storeFile } from '../services/files'
import type { Router } from './types'

const schema = {
  params: z.object({ key: fileKeyField }),
  querystring: z.object({ workspaceId: idField }),
}

/** Whatever a file holds, a browser saves it and never runs it on this origin. */
const NEVER_A_PAGE = {
  'Content-Type': 'application/octet-stream',
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': "default-src 'none'; sandbox",
}

export const filesRouter: Router = async (server, { backend }) => {
  // A body of any type stays a stream.
  server.removeAllContentTypeParsers()
  server.addContentTypeParser('*', (_request, _body, done) => done(null))

  server.put('/files/:key', { schema }, async ({ caller, params, query, raw, headers }, reply) => {
    const upload = { body: raw, declaredBytes: Number(headers['content-length'] ?? 0) }
    // Reading off what is left of a refused upload lets its sender hear the answer.
    await storeFile(backend, caller, { ...params, ...query }, upload).finally(() => raw.resume())
    return reply.code(204).send()
  })

  server.route({
    method: ['GET', 'HEAD'],
    url: '/files/:key',
    schema,
    async handler({ caller, params, query, method }, reply) {
      const file = await findFile(backend, caller, { ...params, ...query })
      return reply
        .headers({ ...NEVER_A_PAGE, 'Content-Length': file.size })
        .send(method === 'GET' ? file.read() : undefined)
    },
  })
}
