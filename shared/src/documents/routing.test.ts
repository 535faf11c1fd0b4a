import { beforeEach, expect, test } from 'vitest'
import type { DocumentStatus, SignatureStep } from '../records'
import { MemoryWorkspace } from '../testing'
import { addDocument, deleteDocument, setDocumentStatus } from './actions'
import { documentConcerns } from './concerns'
import { stepsOf } from './routing'
import { addSigner, markSigner, moveSigner, removeSigner } from './routingActions'

let workspace: MemoryWorkspace
let transactionId: string
let documentId: string
let dana: string
let sam: string

function addContract(title: string, digit: number) {
  const file = { fileKey: `${String(digit).repeat(64)}.pdf`, byteSize: 900, pageCount: 2 }
  return workspace.run(addDocument, { transactionId, title, category: 'contract', ...file })
    .document.id
}
const addStep = (name: string, on = documentId) =>
  workspace.run(addSigner, { transactionId, documentId: on, personId: workspace.addPerson(name) })
const mark = (stepId: string, status: SignatureStep['status']) =>
  workspace.run(markSigner, { transactionId, stepId, status })
const setByHand = (status: DocumentStatus) =>
  workspace.run(setDocumentStatus, { transactionId, documentId, status })
const deal = () => workspace.deal(transactionId)
const status = () => deal().documents[0]!.status
const order = () => stepsOf(deal(), documentId).map(({ id, position }) => [id, position])
const concernsOn = (date: string) =>
  documentConcerns(deal(), { date, time: '09:00' }).map(({ level, text }) => `${level}: ${text}`)

beforeEach(() => {
  workspace = new MemoryWorkspace()
  transactionId = workspace.addDeal()
  documentId = addContract('Contract', 0)
  dana = addStep('Dana Ruiz')
  sam = addStep('Sam Okafor')
})

test('the status follows the signers, forwards and back', () => {
  expect(status()).toBe('draft')
  mark(dana, 'sent')
  expect(status()).toBe('sent')
  mark(dana, 'signed')
  expect(status()).toBe('partially_signed')
  mark(sam, 'signed')
  expect(status()).toBe('signed')
  const third = addStep('Lee Park')
  expect(status()).toBe('partially_signed')
  workspace.run(removeSigner, { transactionId, stepId: third })
  expect(status()).toBe('signed')
})

test('a status set by hand stands until the signers say something new, and Void always', () => {
  setByHand('sent')
  addStep('Lee Park')
  expect(status()).toBe('sent')
  mark(dana, 'signed')
  expect(status()).toBe('partially_signed')
  setByHand('void')
  mark(dana, 'declined')
  expect(status()).toBe('void')
  expect(concernsOn('2025-03-03')).toEqual([])
})

test('signers keep an unbroken order, are listed once, and go with their document', () => {
  const lee = addStep('Lee Park')
  workspace.run(moveSigner, { transactionId, stepId: lee, position: 1 })
  workspace.run(removeSigner, { transactionId, stepId: dana })
  expect(order()).toEqual([
    [lee, 1],
    [sam, 2],
  ])
  const { personId } = stepsOf(deal(), documentId)[0]!
  expect(() => workspace.run(addSigner, { transactionId, documentId, personId })).toThrow(
    'Lee Park is already a signer',
  )
  workspace.run(deleteDocument, { transactionId, documentId })
  expect(deal().signatureSteps).toEqual([])
})

test('the wait is counted in the workspace’s days, and marking again does not restart it', () => {
  expect(concernsOn('2025-03-03')).toEqual(['open: Contract: Not yet sent to Dana Ruiz'])
  workspace.now = '2025-03-04T04:30:00.000Z'
  mark(dana, 'sent')
  expect(concernsOn('2025-03-03')).toEqual(['warning: Contract: Waiting on Dana Ruiz, sent today'])
  workspace.now = '2025-03-06T15:00:00.000Z'
  mark(dana, 'sent')
  expect(concernsOn('2025-03-06')).toEqual(['warning: Contract: Waiting on Dana Ruiz, 3 days'])
  mark(sam, 'declined')
  expect(concernsOn('2025-03-06')).toEqual(['bad: Contract: Declined by Sam Okafor'])
})

test('many waits fold into one line', () => {
  mark(dana, 'sent')
  for (const digit of [1, 2, 3])
    mark(addStep(`Signer ${digit}`, addContract('Rider', digit)), 'sent')
  expect(concernsOn('2025-03-06')).toEqual(['warning: 4 documents are waiting on signatures'])
})
