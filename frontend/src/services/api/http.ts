import type { ErrorAnswer } from '@deal-workspace/shared'
import axios, { isAxiosError, type AxiosInstance } from 'axios'

const TIMEOUT_MS = 15_000

export class ApiError extends Error {
  constructor(
    message: string,
    /** Null where no answer came. */
    readonly status: number | null,
    /** The field of the request that the message belongs beside. */
    readonly field?: string,
  ) {
    super(message)
  }
}

export const NOT_OUR_SERVER = 'That address did not answer as a Deal Workspace server.'

function apiErrorOf(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorAnswer> | null>(error)) return error
  if (!error.response)
    return new ApiError('The server could not be reached. Check your connection.', null)
  const { status, data } = error.response
  return typeof data?.message === 'string'
    ? new ApiError(data.message, status, data.field)
    : new ApiError(`The server could not answer. (Error ${status})`, status)
}

/** A client for one server. Each failure is an `ApiError`, worded for the user. */
export function httpClient(
  server: string,
  onUnauthorized?: (authorization: unknown) => Promise<void>,
): AxiosInstance {
  const http = axios.create({ baseURL: server, allowAbsoluteUrls: false, timeout: TIMEOUT_MS })
  http.interceptors.response.use(null, async (error) => {
    if (isAxiosError(error) && error.response?.status === 401)
      await onUnauthorized?.(error.config?.headers.Authorization)
    throw apiErrorOf(error)
  })
  return http
}
