export interface Answer {
  status: number
  headers: Headers
  /** Parsed where it is JSON, and text otherwise. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any
}

/** `call('POST /auth/signin', { … })`. Bytes are sent as they are, and anything else as JSON. */
export type Call = (
  route: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Answer>

export function caller(url: string, token?: string): Call {
  return async (route, body, headers) => {
    const [method, path] = route.split(' ')
    const isJson = body !== undefined && !(body instanceof Uint8Array)
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as Uint8Array<ArrayBuffer> | undefined),
    })
    const text = await response.text()
    const hasJson = text !== '' && response.headers.get('Content-Type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(text) : text,
    }
  }
}

/** The body of an answer that set-up relies on. */
export async function succeeded(pending: Promise<Answer>) {
  const { status, body } = await pending
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`)
  return body
}
