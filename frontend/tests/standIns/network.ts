import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads'
import axios, { AxiosError } from 'axios'

/** A call whose address holds `blocks` gets no answer. */
export const network = { isOnline: true, blocks: null as string | null, requests: [] as string[] }

const FETCHER = `
  const { parentPort } = require('node:worker_threads')
  parentPort.on('message', async ({ url, init, port, done }) => {
    try {
      const response = await fetch(url, init)
      const bytes = new Uint8Array(await response.arrayBuffer())
      const headers = Object.fromEntries(response.headers)
      port.postMessage({ status: response.status, text: Buffer.from(bytes).toString(), bytes, headers })
    } catch {
      port.postMessage(null)
    }
    Atomics.store(done, 0, 1)
    Atomics.notify(done, 0)
  })`

let fetcher: Worker | undefined

interface Call {
  method: string
  headers: Record<string, string>
  body?: string | Uint8Array
}

interface Answer {
  status: number
  text: string
  bytes: Uint8Array
  headers: Record<string, string>
}

/** A real request, during which this thread waits. The fake clock would otherwise outrun it. */
export function fetchNow(url: string, init: Call): Answer | null {
  fetcher ??= new Worker(FETCHER, { eval: true })
  const { port1, port2 } = new MessageChannel()
  const done = new Int32Array(new SharedArrayBuffer(4))
  fetcher.postMessage({ url, init, port: port2, done }, [port2])
  Atomics.wait(done, 0, 0, 60_000)
  const answer = receiveMessageOnPort(port1)?.message ?? null
  port1.close()
  return answer
}

axios.defaults.adapter = async (config) => {
  const url = axios.getUri(config)
  network.requests.push(url)
  const headers = config.headers.toJSON(true) as Record<string, string>
  const method = config.method!.toUpperCase()
  const isLetThrough = network.isOnline && !(network.blocks && url.includes(network.blocks))
  const answer = isLetThrough && fetchNow(url, { method, headers, body: config.data })
  if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
  const response = { ...answer, statusText: '', data: answer.text, config }
  if (config.validateStatus?.(answer.status) ?? true) return response
  throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response)
}

beforeEach(() => void Object.assign(network, { isOnline: true, blocks: null, requests: [] }))
afterAll(() => fetcher?.terminate())
