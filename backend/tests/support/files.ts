import { createHash, randomBytes } from 'node:crypto'

export function testFile(workspaceId: string, bytes = randomBytes(64), extension = 'pdf') {
  const key = `${createHash('sha256').update(bytes).digest('hex')}.${extension}`
  return { bytes, key, path: `/files/${key}?workspaceId=${workspaceId}` }
}
