import { Directory, File, Paths } from 'expo-file-system'
import type { FileFolder } from './types'

export async function openFileFolder(workspaceKey: string): Promise<FileFolder> {
  const folder = new Directory(Paths.document, 'files', workspaceKey)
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
    read: (key) => new File(folder, key).bytes(),
    uri: async (key) => new File(folder, key).uri,
    keys: async () => folder.list().map((entry) => entry.name),
    async remove(key) {
      const file = new File(folder, key)
      if (file.exists) file.delete()
    },
  }
}
