import { suggestFields } from '@deal-workspace/shared'
import type { PDFDocumentLoadingTask } from 'pdfjs-dist'
import { loadReader } from './loadReader'
import { readPage } from './readPage'
import type { Extraction, ExtractOptions, FieldExtractor } from './types'

const MOST_PAGES = 60
const MOST_SECONDS = 60

const messages = {
  cancelled: 'The search was cancelled.',
  noReader: 'The PDF reader could not be loaded. Try again.',
  tooSlow: 'This document took more than a minute to read. Enter its terms by hand.',
  password: 'This document needs a password, so it cannot be searched. Enter its terms by hand.',
  damaged: 'This document could not be read and may be damaged. Enter its terms by hand.',
}

async function readTerms(
  task: PDFDocumentLoadingTask,
  onProgress: ExtractOptions['onProgress'],
): Promise<Extraction> {
  const pdf = await task.promise
  const pageCount = pdf.numPages
  const pages: string[] = []
  while (pages.length < Math.min(pageCount, MOST_PAGES)) {
    const page = await pdf.getPage(pages.length + 1)
    pages.push(await readPage(page))
    page.cleanup()
    onProgress?.(pages.length, pageCount)
    // A phone reads on its only thread, so taps get their turn between pages.
    await new Promise((resume) => setTimeout(resume))
  }
  const hasText = pages.some((page) => page !== '')
  return { fields: suggestFields(pages), hasText, pagesRead: pages.length, pageCount }
}

/** Reads the text and the filled form fields of an imported PDF, on the device. */
export const pdfTextExtractor: FieldExtractor = {
  async extract(pdf, { signal, onProgress }) {
    const open = await loadReader().catch((cause: unknown) => {
      throw new Error(messages.noReader, { cause })
    })
    // pdf.js takes the buffer that it is given.
    const task = await open(new Uint8Array(pdf))

    return new Promise((resolve, reject) => {
      let isOver = false
      const finish = (): void => {
        if (isOver) return
        isOver = true
        clearTimeout(timer)
        signal.removeEventListener('abort', cancel)
        void task.destroy()
      }
      const fail = (message: string, cause?: unknown): void => {
        reject(new Error(message, { cause }))
        finish()
      }
      const cancel = (): void => fail(messages.cancelled)
      const timer = setTimeout(() => fail(messages.tooSlow), MOST_SECONDS * 1000)

      readTerms(task, (...progress) => !isOver && onProgress?.(...progress))
        .then(resolve, (error: Error) =>
          fail(error.name === 'PasswordException' ? messages.password : messages.damaged, error),
        )
        .then(finish, reject)
      signal.addEventListener('abort', cancel)
      if (signal.aborted) cancel()
    })
  },
}
