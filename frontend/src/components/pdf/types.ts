export const MAX_ZOOM = 4

export type PdfFailure = 'password' | 'unreadable'

export interface PdfViewProps {
  /** From `files.uri`. */
  uri: string
  /** The page to show first, from 1. Never feed `onPageShown` back into it. */
  page: number
  /** Change it to return to `page` after the user has scrolled away. */
  jumpCount?: number
  /** 1 fits the page's width. */
  zoom?: number
  password?: string
  onLoaded?(pageCount: number): void
  onPageShown?(page: number): void
  onFailed?(failure: PdfFailure): void
}
