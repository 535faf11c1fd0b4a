import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { PDFDocument } from '@cantoo/pdf-lib'
import type { FilePrintOptions } from 'expo-print'
import { cachePath } from '../support/disk'

/** `failure` makes the next jobs reject. `pagesFor` says how many pages some HTML comes to. */
export const printer = {
  jobs: [] as FilePrintOptions[],
  failure: null as string | null,
  pagesFor: (() => 1) as (html: string) => number,
}

let isPrinting = false

async function mockPrintToFile(options: FilePrintOptions) {
  // On Android, a second job while one runs never settles.
  if (isPrinting) return new Promise(() => undefined)
  if (printer.failure) throw new Error(printer.failure)
  isPrinting = true
  printer.jobs.push(options)
  const pdf = await PDFDocument.create()
  const numberOfPages = printer.pagesFor(options.html ?? '')
  for (let page = 0; page < numberOfPages; page++)
    pdf.addPage([options.width ?? 612, options.height ?? 792])
  const path = join(cachePath(), `print-${printer.jobs.length}.pdf`)
  writeFileSync(path, await pdf.save({ objectsPerTick: Infinity }))
  isPrinting = false
  return { uri: pathToFileURL(path).href, numberOfPages }
}

jest.mock('expo-print', () => ({ printToFileAsync: mockPrintToFile }))

beforeEach(() => {
  Object.assign(printer, { jobs: [], failure: null, pagesFor: () => 1 })
  isPrinting = false
})
