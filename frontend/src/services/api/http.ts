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
    /** The server knows the user as a member who was removed from the workspace. */
    readonly isRemoved = false,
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
    ? new ApiError(data.message, status, data.field, data.isRemoved)
    : new ApiError(`The server could not answer. (Error ${status})`, status)
}

/** Who a client acts for. */
export interface Bearer {
  /** The header's value. It throws where the user is no longer signed in. */
  authorization(): string
  onAccepted?(): void
  /** The server has answered 401 to this header. */
  onRefused?(authorization: unknown): Promise<void>
}

/** A client for one server. Each failure is an `ApiError`, worded for the user. */
export function httpClient(server: string, bearer?: Bearer): AxiosInstance {
  const http = axios.create({ baseURL: server, allowAbsoluteUrls: false, timeout: TIMEOUT_MS })
  http.interceptors.request.use((request) => {
    if (bearer) request.headers.Authorization = bearer.authorization()
    return request
  })
  http.interceptors.response.use(
    (response) => {
      bearer?.onAccepted?.()
      return response
    },
    async (error) => {
      if (isAxiosError(error) && error.response?.status === 401)
        await bearer?.onRefused?.(error.config?.headers.Authorization)
      throw apiErrorOf(error)
    },
  )
  return http
}
