import { setTimeout as sleep } from 'node:timers/promises'
import { addPerson, addProperty, type PushRequest } from '@deal-workspace/shared'
import { plainProperty } from '@deal-workspace/shared/testing'
import { expect, onTestFinished, test } from 'vitest'
import { Api } from '@/services/api/api'
import { createTestStorage, createWorkspace, signUpAt, startServerProcess } from '../support'
import { openDevice, type Device } from './device'
import { converge } from './team'

const blank = { role: 'buyer', company: null, email: null, phone: null } as const

test(
  'kill -9 during pushes loses nothing that was acknowledged',
  { timeout: 240_000 },
  async () => {
    const storage = await createTestStorage()
    let server = await startServerProcess(storage.env)
    onTestFinished(async () => {
      await server.stop()
      await storage.remove()
    })
    const user = await signUpAt(server.url, 'Ana')
    const workspaceId = await createWorkspace(user)
    const open = () => openDevice({ url: server.url, workspaceId, user, role: 'owner' })
    const transport = () =>
      new Api(server.url, { authorization: () => `Bearer ${user.token}` }).sync
    const writers = [await open(), await open(), await open()]
    for (const writer of writers) await writer.sync()

    const acknowledged = new Set<string>()
    const sent = new Map<string, string[]>()
    async function push(request: PushRequest) {
      for (const { id, rows } of request.actions)
        sent.set(
          id,
          (rows as { id: string }[]).map((row) => row.id),
        )
      const response = await transport().push(request)
      if (!('answers' in response)) throw new Error('The server has gone back in time.')
      for (const { id, status } of response.answers) if (status === 200) acknowledged.add(id)
      return response
    }
    async function writeUntilCutOff(writer: Device) {
      for (;;) {
        const client = await writer.run(addPerson, { ...blank, name: 'Cy' })
        await writer.run(addProperty, { ...plainProperty, clientId: client.id })
        await writer.sync({ push, pull: transport().pull })
      }
    }

    for (const delay of [0, 7, 23]) {
      const enough = acknowledged.size + 12
      const cutOff = Promise.all(
        writers.map((one) => writeUntilCutOff(one).catch((error) => error)),
      )
      await expect.poll(() => acknowledged.size, { timeout: 60_000 }).toBeGreaterThanOrEqual(enough)
      await sleep(delay)
      expect(await server.stop('SIGKILL')).toBeNull()
      for (const error of await cutOff) expect(error).toMatchObject({ status: null })

      // Asked before any writer returns, since a writer would offer again what the server had lost.
      server = await startServerProcess(storage.env)
      const witness = await open()
      await witness.sync()
      const held = new Set(
        Object.values(witness.contents()).flatMap((rows) => rows.map(({ id }) => id)),
      )
      for (const [actionId, recordIds] of sent) {
        const found = recordIds.filter((id) => held.has(id))
        if (acknowledged.has(actionId) || found.length > 0) expect(found).toEqual(recordIds)
      }
    }

    for (const writer of writers) Object.assign(writer.transport, transport())
    await converge(...writers)
    const { all } = writers[0]!
    const made = all(`SELECT DISTINCT actionId FROM activityEntry WHERE action = 'created'`)
    expect(made.map(({ actionId }) => actionId)).toEqual(expect.arrayContaining([...sent.keys()]))
    expect(all(`SELECT id FROM activityEntry WHERE action = 'overwritten'`)).toEqual([])
  },
)
