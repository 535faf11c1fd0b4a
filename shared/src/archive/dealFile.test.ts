import { expect, it } from 'vitest'
import { addAttachment } from '../attachments'
import { addDocument } from '../documents'
import { InspectedDeal } from '../testing/inspectedDeal'
import { dealFileEntries } from './dealFile'

const fileKey = (number: number, extension: string) =>
  `${String(number).padStart(64, '0')}.${extension}`
const pathsOf = ({ deal }: InspectedDeal) => dealFileEntries(deal).map(({ path }) => path)

it('gives each document a name that is safe, and distinct on any file system', () => {
  const one = new InspectedDeal()
  const long = 'x'.repeat(60)
  const titles = [
    'Café',
    'CAFE\u0301',
    'Café (2)',
    '../../up',
    'a:b\\c?',
    'NUL',
    '...',
    `${long}1`,
    `${long}2`,
  ]
  for (const [number, title] of titles.entries()) {
    const file = { fileKey: fileKey(number, 'pdf'), byteSize: 1, pageCount: 1 }
    one.run(addDocument, { title, category: 'contract', ...file })
  }
  const names = [
    'Café',
    'CAFÉ (2)',
    'Café (2) (2)',
    'up',
    'a b c',
    'NUL_',
    'File',
    long,
    `${long} (2)`,
  ]
  expect(pathsOf(one)).toEqual(names.map((name) => `Documents/Contract/${name}.pdf`))
})

it('keeps evidence in a folder of its own record, also where two share a title', () => {
  const one = new InspectedDeal()
  const [first, second] = [one.finding('Leak 1/2'), one.finding('Leak 1/2')]
  for (const [number, findingId] of [first, first, second].entries()) {
    const file = { fileKey: fileKey(number, 'jpg'), byteSize: 1 }
    one.run(addAttachment, { owner: { findingId }, name: 'Roof', ...file })
  }
  expect(pathsOf(one)).toEqual([
    'Evidence/Findings/Leak 1 2/Roof.jpg',
    'Evidence/Findings/Leak 1 2/Roof (2).jpg',
    'Evidence/Findings/Leak 1 2 (2)/Roof.jpg',
  ])
})
