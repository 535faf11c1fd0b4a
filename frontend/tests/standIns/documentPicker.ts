import { cacheFile } from '../support/disk'

interface PickedFile {
  name: string
  bytes: Uint8Array
}

let choice: PickedFile[] = []

/** What the user picks next. With nothing chosen, they cancel. */
export function chooseFiles(...files: PickedFile[]) {
  choice = files
}

const mockModule = {
  async getDocumentAsync({ multiple = false } = {}) {
    const files = choice.splice(0).slice(0, multiple ? undefined : 1)
    if (files.length === 0) return { canceled: true, assets: null }
    // Some providers report neither size nor type.
    const assets = files.map(({ name, bytes }) => ({
      name,
      uri: cacheFile(bytes, name.split('.').at(-1)!),
      size: null,
      mimeType: null,
    }))
    return { canceled: false, assets }
  },
}

jest.mock('expo-document-picker', () => mockModule)

beforeEach(() => chooseFiles())
