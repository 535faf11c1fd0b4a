import { readFileSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { fetchNow, network } from './network'

/** Faults for the file whose key is named. A crawl takes `minutes`, and shows progress on the way. */
export const transfers = {
  stalls: '',
  garbles: '',
  crawl: { key: '', minutes: 0 },
  log: [] as string[],
}

interface Options {
  headers: Record<string, string>
  httpMethod?: string
}

const concerns = (url: string, key: string) => key !== '' && url.includes(key)

function request(method: string, url: string, { headers }: Options, body?: Uint8Array) {
  transfers.log.push(`${method} ${/files\/([^?]+)/.exec(url)![1]}`)
  const answer = network.isOnline && fetchNow(url, { method, headers, body })
  if (!answer) throw new Error('The Internet connection appears to be offline.')
  return answer
}

/** It resolves with any status, and rejects where there is no answer or it is cancelled. */
export class FileSystemUploadTask {
  private onProgress = () => {}
  cancel = () => {}

  addListener(_event: string, listener: () => void) {
    this.onProgress = listener
    return { remove() {} }
  }

  async start(url: string, file: { uri: string }, options: Options) {
    const cancelled = new Promise(
      (_, reject) => (this.cancel = () => reject(new Error('Cancelled'))),
    )
    if (concerns(url, transfers.stalls)) await cancelled
    const steps = concerns(url, transfers.crawl.key) ? transfers.crawl.minutes * 2 : 0
    for (let step = 0; step < steps; step++) {
      await Promise.race([cancelled, new Promise((resume) => setTimeout(resume, 30_000))])
      this.onProgress()
    }
    const bytes = readFileSync(fileURLToPath(file.uri))
    const { status, text, headers } = request(options.httpMethod!, url, options, bytes)
    return { status, headers, body: text }
  }
}

/** It rejects on any status outside 200 to 299. */
export async function downloadFileAsync(url: string, to: { uri: string }, options: Options) {
  const { status, bytes } = request('GET', url, options)
  if (status >= 300) throw new Error(`response has status ${status}`)
  writeFileSync(fileURLToPath(to.uri), concerns(url, transfers.garbles) ? bytes.slice(1) : bytes)
  return to.uri
}

beforeEach(() => {
  Object.assign(transfers, { stalls: '', garbles: '', crawl: { key: '', minutes: 0 }, log: [] })
})
