import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'

/** What the share sheet was given, oldest first. */
export const sharedFiles: { name: string; mimeType?: string; bytes: Uint8Array }[] = []

const mockModule = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported')
    const path = fileURLToPath(uri)
    sharedFiles.push({ name: basename(path), mimeType, bytes: new Uint8Array(readFileSync(path)) })
  },
}

jest.mock('expo-sharing', () => mockModule)

beforeEach(() => void sharedFiles.splice(0))
