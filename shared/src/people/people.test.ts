import { expect, test } from 'vitest'
import { MemoryWorkspace } from '../testing'
import { addParticipant, editParticipant, nextUsualRole, participantsOf } from './participants'
import { deletePerson, personForm } from './personActions'

test('one person can have several roles in a deal, each once, and the client comes first', () => {
  const workspace = new MemoryWorkspace()
  const personId = workspace.addPerson('Dana Ruiz')
  const clientId = workspace.addPerson('Sam Lee')
  const transactionId = workspace.addDeal({ side: 'seller', clientId })
  const join = (role: 'buyer' | 'agent') =>
    workspace.attempt(addParticipant, { transactionId, personId, role })
  join('agent')
  join('buyer')
  expect(join('agent')).toMatchObject({
    refusal: { message: 'Dana Ruiz is already in this deal as Agent.' },
  })

  const deal = workspace.deal(transactionId)
  const participants = participantsOf(deal).map(({ participant }) => participant)
  expect(participants.map(({ role }) => role)).toEqual(['seller', 'buyer', 'agent'])
  expect(nextUsualRole(deal)).toBe('lender')
  expect(
    workspace.attempt(editParticipant, {
      transactionId,
      participantId: participants[0]!.id,
      personId: clientId,
      role: 'lender',
    }),
  ).toMatchObject({ refusal: { field: 'role' } })
})

test('deleting a linked person is refused, naming each part that they have', () => {
  const workspace = new MemoryWorkspace()
  const personId = workspace.addPerson('Dana Ruiz')
  workspace.addDeal({ clientId: personId })
  const transactionId = workspace.addDeal({ address: '9 Elm Street' })
  workspace.run(
    {
      scope: () => ({}),
      apply(draft) {
        const documentId = draft.create('document', {
          ...{ transactionId, title: 'Contract', category: 'contract', status: 'draft' },
          ...{
            fileKey: `${'0'.repeat(64)}.pdf`,
            byteSize: 1,
            pageCount: 1,
            uploadedAt: workspace.now,
          },
        }).id
        draft.create('signatureStep', {
          transactionId,
          documentId,
          personId,
          position: 1,
          status: 'pending',
          at: null,
        })
      },
    },
    undefined,
  )
  expect(() => workspace.run(deletePerson, { personId })).toThrow(
    'Dana Ruiz cannot be deleted while linked to 12 Alder Lane (Buyer, your client) and 9 Elm Street (Signer on Contract).',
  )
  expect(workspace.attempt(deletePerson, { personId: workspace.addPerson('Sam Lee') }).ok).toBe(
    true,
  )
})

test.each([
  ['phone', '555-01', 'at least 7 digits'],
  ['phone', '512-555-0100 / 512-555-0101', 'one phone number'],
  ['email', 'dana@example', 'such as dana@example.com'],
  ['email', 'a@example.com, b@example.com', 'such as dana@example.com'],
])('the %s %j is refused', (field, typed, cause) => {
  const blank = { name: 'Dana', role: 'other', company: '', email: '', phone: '' }
  expect(personForm.safeParse({ ...blank, [field]: typed }).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(cause) },
  ])
})
