import axios from 'axios'
import type { Bytes, FileFolder } from './types'

const folderName = (workspaceKey: string): string => `files-${workspaceKey}`

function unlessMissing(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error
}

export async function removeFileFolder(workspaceKey: string): Promise<void> {
  const root = await navigator.storage.getDirectory()
  await root.removeEntry(folderName(workspaceKey), { recursive: true }).catch(unlessMissing)
}

export async function openFileFolder(workspaceKey: string): Promise<FileFolder> {
  const root = await navigator.storage.getDirectory()
  const folder = await root.getDirectoryHandle(folderName(workspaceKey), { create: true })
  const urls = new Map<string, string>()
  const fileOf = async (key: string): Promise<File> => (await folder.getFileHandle(key)).getFile()
  void navigator.storage.persist()

  async function write(key: string, bytes: Bytes): Promise<void> {
    const handle = await folder.getFileHandle(key, { create: true })
    if ((await handle.getFile()).size === bytes.byteLength) return
    const stream = await handle.createWritable()
    // Given bare bytes, Chromium reports a full disk as a broken pipe.
    await stream.write(new Blob([bytes]))
    await stream.close()
  }

  return {
    write,
    // A write that was cut short leaves an empty file.
    has: async (key) => Boolean((await fileOf(key).catch(unlessMissing))?.size),
    read: async (key) => new Uint8Array(await (await fileOf(key)).arrayBuffer()),
    async uri(key) {
      const url = urls.get(key) ?? URL.createObjectURL(await fileOf(key))
      urls.set(key, url)
      return url
    },
    async keys() {
      const keys: string[] = []
      for await (const key of folder.keys()) keys.push(key)
      return keys
    },
    async remove(key) {
      URL.revokeObjectURL(urls.get(key) ?? '')
      urls.delete(key)
      await folder.removeEntry(key)
    },
    async upload(key, { url, onProgress, ...options }) {
      const { status, data } = await axios.put<string>(url, await fileOf(key), {
        ...options,
        onUploadProgress: onProgress,
        responseType: 'text',
        validateStatus: null,
      })
      return { status, body: data }
    },
    async download(key, { url, onProgress, ...options }, check) {
      const { data } = await axios.get<ArrayBuffer>(url, {
        ...options,
        onDownloadProgress: onProgress,
        responseType: 'arraybuffer',
      })
      const bytes = new Uint8Array(data)
      await check(bytes)
      await write(key, bytes)
    },
  }
}
