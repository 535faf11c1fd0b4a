import { Directory, File, Paths } from 'expo-file-system'
import type { FileFolder } from './types'

const folderOf = (workspaceKey: string): Directory =>
  new Directory(Paths.document, 'files', workspaceKey)

export async function removeFileFolder(workspaceKey: string): Promise<void> {
  const folder = folderOf(workspaceKey)
  if (folder.exists) folder.delete()
  // Downloads that a crash cut short.
  for (const entry of Paths.cache.list()) if (entry.name.startsWith(workspaceKey)) entry.delete()
}

export async function openFileFolder(workspaceKey: string): Promise<FileFolder> {
  const folder = folderOf(workspaceKey)
  folder.create({ intermediates: true, idempotent: true })

  return {
    async write(key, bytes) {
      const target = new File(folder, key)
      if (target.exists) return
      // A crash leaves only this name, which no record refers to, so the next sweep removes it.
      const partial = new File(folder, `${key}.partial`)
      partial.create({ overwrite: true })
      try {
        partial.write(bytes)
        await partial.move(target)
      } catch (error) {
        partial.delete()
        throw error
      }
    },
    has: async (key) => new File(folder, key).exists,
    read: (key) => new File(folder, key).bytes(),
    uri: async (key) => new File(folder, key).uri,
    keys: async () => folder.list().map((entry) => entry.name),
    async remove(key) {
      const file = new File(folder, key)
      if (file.exists) file.delete()
    },
    upload: (key, { url, ...options }) =>
      new File(folder, key).upload(url, { ...options, httpMethod: 'PUT' }),
    async download(key, { url, ...options }, check) {
      // It arrives outside the folder, where a sweep cannot remove it half way.
      const arrival = (): File => new File(Paths.cache, `${workspaceKey}-${key}`)
      try {
        await File.downloadFileAsync(url, arrival(), { ...options, idempotent: true })
        await check(await arrival().bytes())
        const target = new File(folder, key)
        if (!target.exists) await arrival().move(target)
      } finally {
        if (arrival().exists) arrival().delete()
      }
    },
  }
}
