import { afterAll, describe, expect, test, vi } from 'vitest'
import { Audit } from './audit'
import { faultsInDevice } from './invariants'
import { Random } from './random'
import { Host, World } from './world'

const FIRST_SEED = Number(process.env.SEED ?? 1)
const RUNS = Number(process.env.RUNS ?? (process.env.SEED ? 1 : 4))
const STEPS = 250
const seeds = Array.from({ length: RUNS }, (_, run) => FIRST_SEED + run)

const calm = { edit: 60, carry: 100, sync: 6, late: 8, restartPhone: 3, restartServer: 1 }
const modes = {
  'a bad network': { ...calm, changeRole: 1 },
  'one editor, who is never refused': { editAlone: 30, sync: 1 },
  'a server that is restored from backups': { ...calm, backUp: 2, restore: 2 },
}

vi.setSystemTime('2025-03-03T15:00:00Z')
const host = await Host.start()
afterAll(() => host.close())

async function simulate(world: World, random: Random, weights: Record<string, number>) {
  await world.backUp()
  // A phone that seldom has a signal builds up a long queue.
  const online = [...world.phones, ...world.phones, ...world.phones].slice(random.below(3))
  const events: Record<string, () => Promise<void>> = {
    edit: () => world.edit(random.one(world.phones)),
    editAlone: () => world.edit(world.phones[0]!),
    carry: () => world.carry(random.one(online)),
    sync: () => world.syncFully(random.one(online)),
    late: () => world.deliverLate(),
    restartPhone: () => world.restartPhone(random.one(world.phones)),
    restartServer: () => host.restart(),
    changeRole: () => world.changeRole(),
    backUp: () => world.backUp(),
    restore: () => world.restore(),
  }
  for (let step = 0; step < STEPS; step++) await events[random.weighted(weights)]!()
  await world.calmDown()

  const witness = await world.witness()
  for (const { device } of world.phones) {
    expect(device.contents()).toEqual(witness.contents())
    expect(device.all('SELECT id FROM queuedAction')).toEqual([])
  }
  new Audit(world.ledger, witness).run()
  expect([...new Set([...world.ledger.faults, ...(await faultsInDevice(witness))])]).toEqual([])
  witness.sqlite.close()
}

describe.each(Object.entries(modes))('three devices and %s', (_, weights) => {
  test.each(seeds)('replay with SEED=%i', async (seed) => {
    vi.setSystemTime('2025-03-03T15:00:00Z')
    const random = new Random(seed)
    const world = await World.create(host, random)
    try {
      await simulate(world, random, weights)
    } catch (error) {
      if (RUNS === 1) console.log(world.story.join('\n'))
      throw error
    } finally {
      await world.close()
    }
  })
})
