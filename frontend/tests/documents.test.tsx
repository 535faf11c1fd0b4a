import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { PDFDocument } from '@cantoo/pdf-lib'
import { MAX_PDF_BYTES } from '@deal-workspace/shared'
import { File } from 'expo-file-system'
import { waitFor } from 'expo-router/testing-library'
import { countPages } from '@/services/pdf/countPages'
import { chooseFiles } from './standIns/documentPicker'
import { disk } from './standIns/fileSystem'
import { sharedFiles } from './standIns/sharing'
import { fill, gone, openTab, restartApp, see, startApp, tap } from './support/app'
import { addProperty } from './support/deals'
import { cachePath, documentsPath } from './support/disk'
import { keyOf, sha256 } from './support/hashes'

const storedFiles = () => readdirSync(documentsPath('files', 'local'))

async function makePdf(name: string, pages: number, { password = '', padding = 0 } = {}) {
  const pdf = await PDFDocument.create()
  while (pdf.getPageCount() < pages) pdf.addPage()
  if (padding) pdf.context.register(pdf.context.stream(new Uint8Array(padding)))
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: 'owner' })
  return { name, bytes: await pdf.save({ objectsPerTick: Infinity }) }
}

async function importFiles(...files: Parameters<typeof chooseFiles>) {
  chooseFiles(...files)
  await tap('Import PDF')
}

describe('the Documents section', () => {
  beforeEach(async () => {
    await startApp()
    await addProperty()
    await openTab('Documents')
  })
  afterEach(() => jest.restoreAllMocks())

  test('imports the good files, reads one at page 212 and shares it unchanged', async () => {
    const report = await makePdf('Inspection report.pdf', 300)
    const read = jest.spyOn(File.prototype, 'bytes')
    await importFiles(
      { name: 'Survey.pdf', bytes: new Uint8Array(MAX_PDF_BYTES + 1) },
      { name: 'Hollow.pdf', bytes: Buffer.from('%PDF-1.7\nstartxref\n0\n%%EOF') },
      report,
    )
    await see(/Inspection · 300 pages/)
    await see('"Survey.pdf" is 50.1 MB. A PDF can be at most 50 MB.')
    await see(/"Hollow.pdf" is damaged/)
    expect(read).toHaveBeenCalledTimes(2)
    expect(storedFiles()).toEqual([keyOf(report.bytes, 'pdf')])
    await waitFor(() => expect(readdirSync(cachePath())).toEqual([]))

    await tap(/^Inspection report/)
    await tap('Page 1 of 300')
    await fill({ Page: '212' })
    await tap('Go')
    await see('PDF page 212 of 300')
    await tap('Share')
    await waitFor(() => expect(sharedFiles).toHaveLength(1))
    expect(sharedFiles[0]).toMatchObject({ name: report.name, mimeType: 'application/pdf' })
    expect(sha256(sharedFiles[0]!.bytes)).toBe(sha256(report.bytes))
  })

  test('the reader asks for a password, and counts the pages of a large file', async () => {
    await importFiles(await makePdf('Payoff.pdf', 3, { password: 'alder' }))
    await tap(/^Payoff/)
    await fill({ Password: 'elm' })
    await tap('Open')
    await see('That password did not open it.')
    await fill({ Password: 'alder' })
    await tap('Open')
    await see('PDF page 1 of 3')
    await tap('Back')

    await importFiles(await makePdf('Survey.pdf', 4, { padding: 9_000_000 }))
    await see(/^Other · [\d.]+ MB$/)
    await tap(/^Survey/)
    await see('PDF page 1 of 4')
    await tap('Back')
    await see(/^Other · 4 pages/)
  })

  test('a full disk leaves no row and no file', async () => {
    const contract = await makePdf('Contract.pdf', 2)
    disk.isFull = true
    await importFiles(contract)
    await see(/"Contract.pdf" could not be saved. This device is out of space/)
    await see('No documents yet')
    expect(storedFiles()).toEqual([])

    disk.isFull = false
    await gone(/^Importing/)
    await importFiles(contract)
    await see(/Contract · 2 pages/)
  })

  test.each([
    ['while the file is written', false],
    ['between the file and its row', true],
  ])('a crash %s leaves neither after the next launch', async (_, isWritten) => {
    const { move } = File.prototype
    const crash = jest.spyOn(File.prototype, 'move').mockImplementation(async function (to) {
      if (isWritten) await move.call(this, to)
      await new Promise(() => undefined)
    })
    await importFiles(await makePdf('Contract.pdf', 2))
    await waitFor(() => expect(crash).toHaveBeenCalled())
    expect(storedFiles()).toEqual([expect.stringMatching(isWritten ? /\.pdf$/ : /\.partial$/)])

    restartApp()
    await tap(/12 Alder Lane/)
    await openTab('Documents')
    await see('No documents yet')
    expect(storedFiles()).toEqual([])
  })
})

const samples = process.env.SAMPLES_DIR
const sampleTest = samples ? test : test.skip

sampleTest('the phone counts the pages of every sample', async () => {
  jest.useRealTimers()
  const [, ...lines] = readFileSync(join(samples!, 'manifest.tsv'), 'utf8').trim().split('\n')
  for (const [file, pages] of lines.map((line) => line.split('\t'))) {
    const counted = await countPages(new Uint8Array(readFileSync(join(samples!, file!))))
    expect([file, counted]).toEqual([file, Number(pages)])
  }
})
