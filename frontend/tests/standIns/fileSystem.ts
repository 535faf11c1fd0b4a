import * as fs from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { cachePath, documentsPath } from '../support/disk'
import { downloadFileAsync, FileSystemUploadTask } from './fileTransfers'

/** With `isFull` set, a write stores half of its bytes and then fails. */
export const disk = { isFull: false }

interface Options {
  intermediates?: boolean
  overwrite?: boolean
  idempotent?: boolean
}

const uriOf = (path: string) => pathToFileURL(path).href

class Entry {
  constructor(public uri: string) {}

  protected get path() {
    return fileURLToPath(this.uri)
  }

  validatePath() {
    if (!this.uri.startsWith('file://')) throw new Error(`URI is not absolute: ${this.uri}`)
  }

  /** Throws where there is nothing to delete. */
  delete() {
    fs.rmSync(this.path, { recursive: true })
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isDirectory() ?? false
  }

  create({ intermediates, overwrite, idempotent }: Options = {}) {
    if (this.exists && idempotent) return
    if (this.exists && !overwrite) throw new Error('Unable to create directory: it already exists')
    if (this.exists) this.delete()
    fs.mkdirSync(this.path, { recursive: intermediates })
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(this.path, entry.name)),
    }))
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isFile() ?? false
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0
  }

  create({ intermediates, overwrite }: Options = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true })
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' })
  }

  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, disk.isFull ? content.slice(0, content.length >> 1) : content)
    if (disk.isFull) throw new Error('No space left on device')
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+')
    return {
      offset: mode === 'wa' ? this.size : 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length)
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset)
        this.offset += count
        return bytes.slice(0, count)
      },
      writeBytes(bytes: Uint8Array) {
        if (disk.isFull) throw new Error('No space left on device')
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset)
      },
      close: () => fs.closeSync(descriptor),
    }
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path))
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8')
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64')
  }

  async copy(destination: Entry, options?: Options) {
    if (disk.isFull) throw new Error('No space left on device')
    fs.copyFileSync(this.path, this.targetIn(destination, options))
  }

  async move(destination: Entry, options?: Options) {
    const target = this.targetIn(destination, options)
    fs.renameSync(this.path, target)
    this.uri = uriOf(target)
  }

  private targetIn(destination: Entry, { overwrite }: Options = {}) {
    const path = fileURLToPath(destination.uri)
    const isFolder = destination instanceof FileSystemDirectory
    const target = isFolder ? join(path, basename(this.path)) : path
    if (fs.existsSync(target) && !overwrite) throw new Error('Destination already exists')
    return target
  }
}

const mockModule = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask,
  downloadFileAsync,
  addListener: () => ({ remove() {} }),
  get documentDirectory() {
    return `${uriOf(documentsPath())}/`
  },
  get cacheDirectory() {
    return `${uriOf(cachePath())}/`
  },
}

jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => mockModule)

beforeEach(() => {
  disk.isFull = false
})
