import { describe, expect, it } from 'vitest'
import * as shared from '..'
import { checkRole, derivedId, roleLimits, type AnyRecord, type RecordType } from '..'
import { MemoryWorkspace, plainProperty } from '../testing'

const TEAM_ID = '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d'
const member = (name: string, role: shared.Role) =>
  ({ id: derivedId(TEAM_ID, name), name, role, email: '', status: 'active' }) as const
const [owner, coordinator, agent, otherAgent, viewer] = [
  member('Olive', 'owner'),
  member('Cory', 'coordinator'),
  member('Ada', 'agent'),
  member('Ben', 'agent'),
  member('Vic', 'viewer'),
]
const teammates = [owner, coordinator, agent, otherAgent, viewer]
const contract = { priceCents: 400_000_00, acceptanceDate: '2025-03-03' }
const buyer = { side: 'buyer', clientId: null } as const

/** Ada has one deal to herself, at Inspection, and one on a property where Ben has a deal too. */
function office() {
  const team = new MemoryWorkspace('US', 'America/Chicago', TEAM_ID)
  team.actor = agent
  const own = team.addDeal()
  team.run(shared.saveTerms, { transactionId: own, terms: contract })
  team.run(shared.advanceStage, { transactionId: own, stage: 'inspection' })
  const beside = team.addDeal({ address: '9 Birch Road' })
  const personId = team.addPerson('Dana Reyes')
  team.actor = owner
  const propertyId = team.deal(beside).property.id
  const theirs = team.run(shared.addAnotherDeal, { propertyId, ...buyer })
  team.run(shared.assignDeal, { transactionId: theirs, userId: otherAgent.id, teammates })
  return {
    team,
    own,
    beside,
    theirs,
    personId,
    ownProperty: team.deal(own).property.id,
    propertyId,
  }
}
type Office = ReturnType<typeof office>

const everyEditor = ['owner', 'coordinator', 'agent']
const managers = ['owner', 'coordinator']
const addTask = (team: MemoryWorkspace, transactionId: string) =>
  team.attempt(shared.addChecklistItem, { transactionId, kind: 'closing', text: 'Keys' })
const rename = (team: MemoryWorkspace, transactionId: string, propertyId: string) =>
  team.attempt(shared.editProperty, { ...plainProperty, address: 'New', transactionId, propertyId })

const actions: Record<string, [string[], (o: Office) => shared.Outcome<unknown>]> = {
  'add a property': [everyEditor, (o) => o.team.attempt(shared.addProperty, plainProperty)],
  "edit the agent's deal": [everyEditor, (o) => addTask(o.team, o.own)],
  "edit the agent's deal beside another's": [everyEditor, (o) => addTask(o.team, o.beside)],
  "edit another agent's deal": [managers, (o) => addTask(o.team, o.theirs)],
  'skip a stage': [
    everyEditor,
    (o) => o.team.attempt(shared.advanceStage, { transactionId: o.own, stage: 'closing' }),
  ],
  cancel: [
    everyEditor,
    (o) => o.team.attempt(shared.cancelDeal, { transactionId: o.own, cancelReason: 'Title' }),
  ],
  'undo a stage': [
    managers,
    (o) => o.team.attempt(shared.undoStageChange, { transactionId: o.own }),
  ],
  assign: [
    managers,
    (o) => o.team.attempt(shared.assignDeal, { transactionId: o.own, userId: null, teammates }),
  ],
  "edit the agent's property": [everyEditor, (o) => rename(o.team, o.own, o.ownProperty)],
  'edit a property with two agents': [managers, (o) => rename(o.team, o.beside, o.propertyId)],
  "add a deal to the agent's property": [
    everyEditor,
    (o) => o.team.attempt(shared.addAnotherDeal, { propertyId: o.ownProperty, ...buyer }),
  ],
  'add a deal to a property with two agents': [
    managers,
    (o) => o.team.attempt(shared.addAnotherDeal, { propertyId: o.propertyId, ...buyer }),
  ],
  "delete the agent's property": [
    everyEditor,
    ({ team, ownProperty: propertyId }) =>
      team.attempt(shared.deleteProperty, { propertyId, typedAddress: '12 Alder Lane' }),
  ],
  'delete a property with two agents': [
    managers,
    ({ team, propertyId }) =>
      team.attempt(shared.deleteProperty, { propertyId, typedAddress: '9 Birch Road' }),
  ],
  'edit a person': [
    everyEditor,
    ({ team, personId }) =>
      team.attempt(shared.editPerson, { ...team.snapshot.records.person[0]!, name: 'D', personId }),
  ],
  'delete a person': [managers, (o) => o.team.attempt(shared.deletePerson, o)],
  'set the country': [managers, (o) => o.team.attempt(shared.setRegion, { country: 'CA' })],
  'set the zone': [managers, (o) => o.team.attempt(shared.setRegion, { timeZone: 'UTC' })],
  'set the default reminder': [
    managers,
    (o) => o.team.attempt(shared.setRegion, { defaultReminderMinutes: 60 }),
  ],
  'add a holiday': [
    managers,
    (o) => o.team.attempt(shared.addHoliday, { date: '2025-03-12', name: 'Retreat' }),
  ],
}

it.each(Object.entries(actions))('who may %s', (_, [allowed, act]) => {
  const able = [owner, coordinator, agent, viewer].filter((actor) => {
    const setting = office()
    setting.team.actor = actor
    const outcome = act(setting)
    if (!outcome.ok) expect(Object.values(roleLimits)).toContain(outcome.refusal.message)
    return outcome.ok
  })
  expect(able.map(({ role }) => role)).toEqual(allowed)
})

describe('rows that no screen makes', () => {
  const { team, own, theirs, propertyId } = office()
  const { transaction, terms, workspace } = team.deal(own)
  const judging =
    (actor: shared.Actor, type: RecordType, before: AnyRecord | null, patch: object | null) =>
    () => {
      const after = patch && ({ ...before, ...patch } as AnyRecord)
      const record = (after ?? before)!
      const transactionId = shared.transactionIdOf(type, record)
      const change = { type, id: record.id, transactionId, before, after }
      checkRole(actor, [change], team.snapshot.records.transaction)
    }
  const fresh = { ...transaction, id: derivedId(own, 'new') }

  it.each([
    ['gives a new deal away', null, { ...fresh, assignedUserId: otherAgent.id }, 'assigning'],
    ['leaves a new deal unassigned', null, { ...fresh, assignedUserId: null }, 'assigning'],
    ['takes a deal', team.deal(theirs).transaction, { assignedUserId: agent.id }, 'deal'],
    [
      'goes back with a longer history',
      transaction,
      { stage: 'offer', earlierStages: ['offer', 'inspection'] },
      'undoing',
    ],
    ['erases the history', transaction, { earlierStages: [] }, 'undoing'],
    ['revives a cancelled deal', { ...transaction, stage: 'cancelled' }, transaction, 'undoing'],
    ['moves a deal to another property', transaction, { propertyId }, 'movingDeal'],
  ] as const)('refuses an agent who %s', (_, before, patch, limit) => {
    expect(judging(agent, 'transaction', before, patch)).toThrow(roleLimits[limit])
  })

  it("refuses to move another deal's record into one's own", () => {
    const stolen = judging(agent, 'terms', team.deal(theirs).terms, { transactionId: own })
    expect(stolen).toThrow('cannot be moved')
  })

  it.each([{ name: 'Mine' }, { brokerage: 'Mine' }, { primaryColor: '#112233' }])(
    'keeps %j for the owner',
    (patch) => {
      expect(judging(coordinator, 'workspace', workspace, patch)).toThrow(roleLimits.identity)
      expect(judging(owner, 'workspace', workspace, patch)).not.toThrow()
    },
  )

  it('lets nobody delete a shared workspace or make it local', () => {
    expect(judging(owner, 'workspace', workspace, null)).toThrow('cannot be deleted')
    expect(judging(owner, 'workspace', workspace, { kind: 'local' })).toThrow('made local')
  })

  it('judges a touch with unknown values by the record alone', () => {
    expect(judging(agent, 'terms', terms, {})).not.toThrow()
    expect(judging(agent, 'terms', team.deal(theirs).terms, {})).toThrow(roleLimits.deal)
    expect(judging(coordinator, 'workspace', workspace, {})).not.toThrow()
    expect(judging(agent, 'workspace', workspace, {})).toThrow(roleLimits.region)
  })
})

describe('assigning', () => {
  it('names both people in the trail, and hands the deal over', () => {
    const { team, own } = office()
    team.run(shared.assignDeal, { transactionId: own, userId: otherAgent.id, teammates })
    expect(team.entries.at(-1)?.detail).toBe('Assigned to: Ada → Ben')
    team.actor = agent
    expect(addTask(team, own).ok).toBe(false)
    team.actor = otherAgent
    expect(addTask(team, own).ok).toBe(true)
  })

  it.each([viewer, { ...otherAgent, status: 'removed' } as const])('refuses $name', (teammate) => {
    const { team, own } = office()
    const input = { transactionId: own, userId: teammate.id, teammates: [teammate] }
    expect(() => team.run(shared.assignDeal, input)).toThrow('can be assigned only')
  })
})
