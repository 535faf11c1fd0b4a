import type { PaperSize } from '@deal-workspace/shared'
import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { takeTurns } from '../takeTurns'

const TIMEOUT_MS = 90_000

export interface PrintedPdf {
  /** In the cache. The caller moves or deletes it. */
  file: File
  pageCount: number
}

const inTurn = takeTurns()

async function print(html: string, paper: PaperSize, margin: number): Promise<PrintedPdf> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const tooLong = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('Making the PDF took too long.')), TIMEOUT_MS)
  })
  const margins = { top: margin, right: margin, bottom: margin, left: margin }
  try {
    const printed = await Promise.race([printToFileAsync({ html, ...paper, margins }), tooLong])
    return { file: new File(printed.uri), pageCount: printed.numberOfPages }
  } finally {
    clearTimeout(timer)
  }
}

/**
 * Phones only. One at a time, since two at once can hang Android. iOS takes its margins from
 * `margin`, and Android from the HTML's `@page` rule.
 */
export function htmlToPdf(html: string, paper: PaperSize, margin = 0): Promise<PrintedPdf> {
  return inTurn(() => print(html, paper, margin))
}
