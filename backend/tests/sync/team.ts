import { addProperty, saveTerms, type AgreedTerms, type Role } from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { expect } from 'vitest'
import { addMember, createWorkspace, type TestServer } from '../support'
import { openDevice, type Device } from './device'

export const setTerms = (device: Device, transactionId: string, terms: Partial<AgreedTerms>) =>
  device.run(saveTerms, { transactionId, terms })

export const overwrittenOn = (device: Device) =>
  device.all(`SELECT * FROM activityEntry WHERE action = 'overwritten' ORDER BY rowid`)

/** Syncs each device in turn, twice, and checks that they then hold the same. */
export async function converge(...devices: Device[]) {
  for (const device of [...devices, ...devices]) await device.sync()
  for (const device of devices) {
    expect(device.contents()).toEqual(devices[0]!.contents())
    expect(device.all('SELECT * FROM queuedAction')).toEqual([])
  }
}

/** An owner and a coordinator, in step, with one deal under an inspection contingency. */
export async function startTeam(server: TestServer) {
  const owner = await server.signInByLink()
  const workspaceId = await createWorkspace(owner)
  const { url } = server
  async function join(role: Role) {
    const user = await addMember(owner, workspaceId, await server.signInByLink(), role)
    const device = await openDevice({ url, workspaceId, user, role })
    await device.sync()
    return device
  }

  const ana = await openDevice({ url, workspaceId, user: owner, role: 'owner' })
  await ana.sync()
  const transactionId = await ana.run(addProperty, plainProperty)
  await setTerms(ana, transactionId, {
    priceCents: 400_000_00,
    acceptanceDate: '2025-03-03',
    inspectionDays: 10,
  })
  const ben = await join('coordinator')
  await converge(ana, ben)
  return { ana, ben, join, workspaceId, transactionId }
}
