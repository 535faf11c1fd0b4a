/**
 * In a browser, expo-sqlite keeps its databases in a pool of files that it lists once, as it
 * starts, and never enlarges. It adopts any empty file that it finds in the pool's folder.
 */
const POOL_FOLDER = 'expo-sqlite'
const DEFAULT_FILES = 6
/** Itself and its journal. */
const FILES_PER_DATABASE = 2
const SPARE_DATABASES = 4
const NAMES_KEY = 'databases'

let filesAtStart: number | undefined

const storedNames = (): string[] => JSON.parse(localStorage.getItem(NAMES_KEY) ?? '[]') as string[]
const storeNames = (names: string[]): void => localStorage.setItem(NAMES_KEY, JSON.stringify(names))

/** Returns the size of the pool, which is enlarged if it holds fewer than `needed` files. */
async function enlargePool(needed: number): Promise<number> {
  const root = await navigator.storage.getDirectory()
  const folder = await root.getDirectoryHandle(POOL_FOLDER, { create: true })
  const names: string[] = []
  for await (const name of folder.keys()) names.push(name)
  if (names.length >= needed) return names.length
  const size = needed + SPARE_DATABASES * FILES_PER_DATABASE
  for (let count = names.length; count < size; count++)
    await folder.getFileHandle(crypto.randomUUID(), { create: true })
  return size
}

/** Call it before opening a database. Where the running pool is full, the app starts afresh. */
export async function reservePoolFiles(fileName: string): Promise<void> {
  const names = [...new Set([...storedNames(), fileName])]
  storeNames(names)
  const needed = names.length * FILES_PER_DATABASE
  filesAtStart ??=
    needed < DEFAULT_FILES ? DEFAULT_FILES : await enlargePool(needed + FILES_PER_DATABASE)
  if (needed <= filesAtStart) return
  const restart = (): void => window.location.replace('/')
  // A step back through the history, as when the picker closes, would call the restart off.
  window.addEventListener('popstate', restart)
  restart()
  await new Promise<never>(() => undefined)
}

export function releasePoolFiles(fileName: string): void {
  storeNames(storedNames().filter((name) => name !== fileName))
}
