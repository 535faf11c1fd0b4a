import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { readdir, rm } from 'node:fs/promises'
import { request } from 'node:http'
import { join } from 'node:path'
import { MAX_PDF_BYTES } from '@deal-workspace/shared'
import { afterAll, expect, test, vi } from 'vitest'
import { addMember, createWorkspace, startTestServer, testFile } from './support'

const api = await startTestServer()
afterAll(() => api.close())
const owner = await api.signInByLink()
const workspaceId = await createWorkspace(owner)

const headers = { Authorization: `Bearer ${owner.token}` }
const incoming = () => readdir(join(api.config.dataDir, 'files', 'incoming'))
const startUpload = (path: string, more = {}) =>
  request(api.url + path, { method: 'PUT', headers: { ...headers, ...more } })

test('a file of exactly 50 MB comes back byte for byte', async () => {
  const { path, bytes } = testFile(workspaceId, randomBytes(MAX_PDF_BYTES))
  expect((await owner.call(`PUT ${path}`, bytes)).status).toBe(204)
  const head = await owner.call(`HEAD ${path}`)
  expect(head.headers.get('Content-Length')).toBe(String(MAX_PDF_BYTES))
  const download = await (await fetch(api.url + path, { headers })).arrayBuffer()
  expect(bytes.equals(Buffer.from(download))).toBe(true)
})

test.for(['text/html', 'application/json', 'text/plain', 'image/svg+xml'])(
  'a file sent as %s is kept as it is, and never served as a page',
  async (type) => {
    const { path, bytes } = testFile(workspaceId, Buffer.from(`<h1>${type}</h1>`), 'html')
    await owner.call(`PUT ${path}`, bytes, { 'Content-Type': type })
    const { body, headers } = await owner.call(`GET ${path}`, undefined, { Accept: 'text/html' })
    expect(body).toBe(`<h1>${type}</h1>`)
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    })
  },
)

test('bytes that do not match their key are refused, and never replace the right ones', async () => {
  const { path, bytes } = testFile(workspaceId, Buffer.from('the signed contract'))
  expect((await owner.call(`PUT ${path}`, bytes.subarray(1))).status).toBe(400)
  expect((await owner.call(`GET ${path}`)).status).toBe(404)
  const uploads = await Promise.all([1, 2, 3].map(() => owner.call(`PUT ${path}`, bytes)))
  expect(uploads.map(({ status }) => status)).toEqual([204, 204, 204])
  expect((await owner.call(`PUT ${path}`, Buffer.from('another contract'))).status).toBe(400)
  expect((await owner.call(`GET ${path}`)).body).toBe('the signed contract')
  expect(await incoming()).toEqual([])
})

test('a file over 50 MB is refused: before it is sent where its length is given, or else as it arrives', async () => {
  const { path, bytes } = testFile(workspaceId, Buffer.alloc(MAX_PDF_BYTES + 1))
  const declared = startUpload(path, { 'Content-Length': bytes.length })
  declared.flushHeaders()
  const streamed = startUpload(path)
  streamed.write(bytes)
  const uploads = [declared, streamed]
  const answers = await Promise.all(uploads.map((upload) => once(upload, 'response')))
  expect(answers.map(([{ statusCode }]) => statusCode)).toEqual([413, 413])
  for (const upload of uploads) upload.destroy()

  expect((await owner.call(`PUT ${path}`, bytes)).body.message).toBe('A file can be at most 50 MB.')
  expect((await owner.call(`HEAD ${path}`)).status).toBe(404)
  expect(await incoming()).toEqual([])
})

test('an upload that is cut off leaves nothing behind, and is no fault of the server', async () => {
  const { path, bytes } = testFile(workspaceId)
  const printed = api.logged.length
  const upload = startUpload(path, { 'Content-Length': bytes.length }).on('error', () => {})
  upload.write(bytes.subarray(0, 10))
  await vi.waitFor(async () => expect(await incoming()).toHaveLength(1), { timeout: 20_000 })
  upload.destroy()
  await vi.waitFor(async () => expect(await incoming()).toEqual([]), { timeout: 20_000 })
  expect((await owner.call(`HEAD ${path}`)).status).toBe(404)
  expect(api.logged.slice(printed)).toEqual([])
})

test('a file belongs to one workspace, and a key cannot name a path', async () => {
  const { path, key, bytes } = testFile(workspaceId)
  await owner.call(`PUT ${path}`, bytes)
  const otherId = await createWorkspace(owner)
  expect((await owner.call(`GET /files/${key}?workspaceId=${otherId}`)).status).toBe(404)
  const sideways = encodeURIComponent(`../${workspaceId}/`)
  expect((await owner.call(`GET /files/${sideways}a.pdf?workspaceId=${otherId}`)).status).toBe(400)
  expect((await owner.call(`GET /files/${key}?workspaceId=${sideways}`)).status).toBe(400)
})

test('a file that is gone from the disk is asked for again, and even a viewer can bring it', async () => {
  const viewer = await addMember(owner, workspaceId, await api.signInByLink(), 'viewer')
  const { path, key, bytes } = testFile(workspaceId)
  const inFeed = async () => (await owner.pull(workspaceId)).find(({ id }) => id === key)
  await owner.call(`PUT ${path}`, bytes)
  await rm(join(api.config.dataDir, 'files', workspaceId, key))

  expect((await viewer.call(`GET ${path}`)).status).toBe(404)
  expect(await inFeed()).toMatchObject({ isAwaited: true })
  expect((await viewer.call(`PUT ${path}`, bytes)).status).toBe(204)
  expect(await inFeed()).toMatchObject({ isAwaited: false })
})

test('a viewer cannot get to store a file by asking for it first', async () => {
  const viewer = await addMember(owner, workspaceId, await api.signInByLink(), 'viewer')
  const { path, bytes } = testFile(workspaceId)
  expect((await viewer.call(`GET ${path}`)).status).toBe(404)
  expect((await viewer.call(`PUT ${path}`, bytes)).status).toBe(403)
})
