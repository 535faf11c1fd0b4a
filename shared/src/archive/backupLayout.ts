import type { BackupPart } from './backupFormat'

export const MANIFEST_PATH = 'deal-workspace-backup.json'

export const partPath = ({ key }: BackupPart): string => `records/${key}`
export const backedUpFilePath = (fileKey: string): string => `files/${fileKey}`

/**
 * An entry's place in the backup, or undefined for what is not the backup's own. Zipping an unzipped
 * backup puts it in a folder, adds the system's files and, on Windows, can turn the slashes.
 */
export function placeInBackup(entryPath: string): string | undefined {
  const [name = '', folder] = entryPath.split(/[/\\]/).reverse()
  if (name === MANIFEST_PATH) return name
  return folder === 'records' || folder === 'files' ? `${folder}/${name}` : undefined
}
