import { isPasswordError, loadPdfjs, openPdf } from '@/vendor/pdfjs'
import type { Bytes } from '../files'
import { countByParsing } from './countByParsing'

export async function countPages(bytes: Bytes): Promise<number | null> {
  // pdf.js takes its buffer away to the worker.
  const task = await openPdf({ data: bytes.slice() })
  try {
    const pdf = await task.promise
    await pdf.getPage(1)
    return pdf.numPages
  } catch (error) {
    if (isPasswordError(error)) return await countByParsing(bytes).catch(() => null)
    throw error
  } finally {
    void task.destroy()
  }
}

export async function prepareToCount(): Promise<void> {
  await loadPdfjs()
}
