import { ApiError, NOT_OUR_SERVER, type WorkspaceLink } from '../api'
import type { FileServer } from './types'

const FILE_TYPE = 'application/octet-stream'

export function fileServerOf({ api, workspaceId }: WorkspaceLink): FileServer {
  const pathOf = (key: string): string => `/files/${key}?workspaceId=${workspaceId}`
  return {
    async has(key) {
      try {
        const { headers } = await api.http.head(pathOf(key))
        // A hotel's login page answers 200 too, and must not pass for a file that is safe.
        if (headers['content-type'] === FILE_TYPE) return true
        throw new ApiError(NOT_OUR_SERVER, null)
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) return false
        throw error
      }
    },
    locate: (key) => ({
      url: api.server + pathOf(key),
      headers: { Authorization: api.authorization(), 'Content-Type': FILE_TYPE },
    }),
  }
}
