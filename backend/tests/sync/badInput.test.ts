import { randomUUID } from 'node:crypto'
import {
  MAX_PUSH_ACTIONS,
  recordTypes,
  SYNC_PROTOCOL,
  type PushedAction,
} from '@deal-workspace/shared'
import fc from 'fast-check'
import { afterAll, expect, test, vi } from 'vitest'
import { faultsInDevice } from '../simulation/invariants'
import { deckFor, opening, play } from '../simulation/moves'
import { Random } from '../simulation/random'
import { startTestServer } from '../support'
import { openDevice } from './device'
import { converge, setTerms, startTeam } from './team'

const seed = Number(process.env.SEED ?? 1)
const numRuns = 150 * Number(process.env.RUNS ?? 1)

vi.setSystemTime('2025-03-03T15:00:00Z')
const server = await startTestServer()
afterAll(() => server.close())

type Tree = Record<string, unknown>

/** Each place in a value, as its parent and key. */
function placesIn(value: unknown): [Tree, string][] {
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([key, inner]): [Tree, string][] => [
    [value as Tree, key],
    ...placesIn(inner),
  ])
}

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, undefined, true, 0, -1, 1.5, 2 ** 30, 2 ** 53, [], {}, '', '\0', '\ud800'),
  fc.constantFrom('__proto__', '0000-00-00', '9999-12-31', 'x'.repeat(6000), ...recordTypes),
)

/** A place gets an odd value or, to get past the schemas, one that is found under a like name. */
const damage = fc.record({
  place: fc.nat(),
  value: fc.oneof(fc.record({ odd: oddValue }), fc.record({ borrowed: fc.nat() })),
})

test(
  'a damaged action is refused alone, or leaves a workspace that every device can take in',
  async () => {
    const { ana, ben, workspaceId } = await startTeam(server)
    const random = new Random(seed)
    const deck = deckFor(random)
    for (const name of opening) await play(ana, name, random)
    await converge(ana, ben)
    const statuses = new Set<number>()

    async function nextAction() {
      for (;;) {
        await play(ana, random.one(deck), random)
        const [queued] = ana.all('SELECT body FROM queuedAction')
        if (queued) return JSON.parse(queued.body as string) as PushedAction
      }
    }
    const kindOf = (key: string) => (/(^id|Id|^base|^\d+)$/.test(key) ? 'id' : key)

    const property = fc.asyncProperty(
      fc.array(damage, { minLength: 1, maxLength: 3 }),
      async (damages) => {
        const action = await nextAction()
        // The copy goes under ids of its own, and the device then sends the action as it made it.
        const id = random.id()
        for (const entry of action.entries) Object.assign(entry, { id: random.id(), actionId: id })
        const known = placesIn([action, ben.contents()])
        const places = placesIn({ rows: action.rows, entries: action.entries.slice(0, 1) })
        for (const { place, value } of damages) {
          const [parent, key] = places[place % places.length]!
          const alike = known.filter(([, other]) => kindOf(other) === kindOf(key))
          const [lender, name] = alike['borrowed' in value ? value.borrowed % alike.length : 0]!
          parent[key] = structuredClone('odd' in value ? value.odd : lender[name])
        }
        const request = { workspaceId, protocol: SYNC_PROTOCOL, actions: [{ ...action, id }] }
        const { status, body } = await ana.user.call('POST /sync/push', request)
        expect([200, 400], server.logged.at(-1)).toContain(status)
        statuses.add(body.answers?.[0].status)

        await ana.sync()
        await ben.sync()
        // A copy under a new id is no worse than a second deadline that the user typed.
        const faults = (await faultsInDevice(ben)).filter(
          (one) => one !== 'a generated record twice',
        )
        expect(faults).toEqual([])
      },
    )
    await fc.assert(property, { seed, numRuns, endOnFailure: true })

    expect([...statuses]).toEqual(expect.arrayContaining([200, 409]))
    const { user } = ben
    await converge(
      ana,
      ben,
      await openDevice({ url: server.url, workspaceId, user, role: 'viewer' }),
    )
  },
  60_000 + numRuns * 2000,
)

test(
  'any body or cursor gets an answer that is not a server error',
  async () => {
    const { ana, workspaceId } = await startTeam(server)
    const { cursor } = ana.all('SELECT cursor FROM syncState')[0] as { cursor: string }
    const [position, head, token] = cursor.split('.')
    const part = (real?: string) =>
      fc.oneof(fc.constant(real), fc.bigInt().map(String), fc.string())
    const since = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300 }),
      fc.tuple(part(position), part(head), part(token)).map((parts) => parts.join('.')),
    )
    const actions = fc.oneof(
      oddValue,
      fc.array(fc.record({ id: fc.uuid(), rows: oddValue, entries: oddValue }), { maxLength: 3 }),
    )

    const property = fc.asyncProperty(since, actions, async (since, actions) => {
      const request = { workspaceId, protocol: String(SYNC_PROTOCOL) }
      const answers = [
        await ana.user.call(`GET /sync/pull?${new URLSearchParams({ ...request, since })}`),
        await ana.user.call('POST /sync/push', { ...request, since, actions: [] }),
        await ana.user.call('POST /sync/push', { ...request, actions }),
      ]
      for (const { status } of answers) expect([200, 400], server.logged.at(-1)).toContain(status)
    })
    await fc.assert(property, { seed, numRuns })
  },
  60_000 + numRuns * 500,
)

test('a record that was given the highest version can still be edited', async () => {
  const { ana, ben, transactionId } = await startTeam(server)
  await setTerms(ana, transactionId, { priceCents: 410_000_00 })
  ana.sqlite.exec(
    `UPDATE queuedAction SET body = json_set(body, '$.rows[0].version', ${Number.MAX_SAFE_INTEGER})`,
  )
  await converge(ana, ben)
  expect((await ben.deal(transactionId)).terms.priceCents).toBe(410_000_00)
  await setTerms(ben, transactionId, { priceCents: 420_000_00 })
  await converge(ben, ana)
  expect((await ana.deal(transactionId)).terms.priceCents).toBe(420_000_00)
})

test('a push of too many actions is refused whole', async () => {
  const { ana, workspaceId } = await startTeam(server)
  const actions = Array.from({ length: MAX_PUSH_ACTIONS + 1 }, () => ({ id: randomUUID() }))
  const request = { workspaceId, protocol: SYNC_PROTOCOL, actions }
  expect(await ana.user.call('POST /sync/push', request)).toMatchObject({
    status: 400,
    body: { message: `A push carries at most ${MAX_PUSH_ACTIONS} actions.` },
  })
})
