import type { FieldExtractor } from './types'

/** For camera scans. The app has no character recognition, so it reads no pages. */
export const localExtractor: FieldExtractor = {
  extract: async () => ({ fields: [], hasText: false, pagesRead: 0, pageCount: 0 }),
}
