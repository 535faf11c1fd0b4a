import type { FileFolder } from './types'

export async function openFileFolder(workspaceKey: string): Promise<FileFolder> {
  const root = await navigator.storage.getDirectory()
  const folder = await root.getDirectoryHandle(`files-${workspaceKey}`, { create: true })
  const urls = new Map<string, string>()
  const fileOf = async (key: string): Promise<File> => (await folder.getFileHandle(key)).getFile()
  void navigator.storage.persist()

  return {
    async write(key, bytes) {
      const handle = await folder.getFileHandle(key, { create: true })
      if ((await handle.getFile()).size === bytes.byteLength) return
      const stream = await handle.createWritable()
      // Given bare bytes, Chromium reports a full disk as a broken pipe.
      await stream.write(new Blob([bytes]))
      await stream.close()
    },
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
  }
}
