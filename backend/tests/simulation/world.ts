import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { PushResponse, Role } from '@deal-workspace/shared'
import { vi } from 'vitest'
import { Api } from '@/services/api/api'
import {
  addMember,
  caller,
  createTestStorage,
  createWorkspace,
  newAddress,
  startTestServer,
  succeeded,
  type TestServer,
  type TestStorage,
} from '../support'
import { backUpFeed } from '../sync/backUpFeed'
import { openDevice } from '../sync/device'
import { faultsInDevice } from './invariants'
import { Ledger } from './ledger'
import { deckFor, opening, play, type MoveName } from './moves'
import { Phone, type Message } from './phone'
import type { Random } from './random'

const seats = { ana: 'owner', ben: 'coordinator', cy: 'agent' } as const

/** The real server, which can be stopped and started again on what it stored. */
export class Host {
  private constructor(
    private readonly storage: TestStorage,
    public server: TestServer,
  ) {}

  static async start() {
    const storage = await createTestStorage()
    return new Host(storage, await startTestServer(storage.env))
  }

  async restart() {
    await this.server.close()
    this.server = await startTestServer(this.storage.env)
  }

  async close() {
    await this.server.close()
    await this.storage.remove()
  }
}

/** One workspace, its three phones and the bad network between them and the server. */
export class World {
  readonly ledger = new Ledger()
  /** What happened, in order. */
  readonly story: string[] = []
  private readonly deck: MoveName[]
  private readonly late: [Phone, Message][] = []
  private readonly pageSize: number
  private restoreBackup?: () => Promise<void>

  private constructor(
    private readonly host: Host,
    private readonly random: Random,
    private readonly folder: string,
    readonly phones: Phone[],
  ) {
    this.deck = deckFor(random)
    this.pageSize = random.one([3, 20, 2000])
  }

  static async create(host: Host, random: Random) {
    const { server } = host
    const folder = await mkdtemp(join(tmpdir(), 'deal-workspace-phones-'))
    const phones: Phone[] = []
    for (const [name, role] of Object.entries(seats)) {
      const user = await server.signInByLink(newAddress(name))
      const owner = phones[0]?.seat
      const workspaceId = owner?.workspaceId ?? (await createWorkspace(user))
      if (owner) await addMember(owner.user, workspaceId, user, role)
      const seat = { url: server.url, workspaceId, user, role }
      phones.push(new Phone(name, seat, join(folder, `${name}.db`), random.id))
    }
    const world = new World(host, random, folder, phones)
    for (const phone of phones) await phone.open()

    const agent = phones.at(-1)!
    await world.syncFully(agent)
    for (const name of ['addProperty', ...opening] as const) await world.edit(agent, name)
    await world.calmDown()
    return world
  }

  async edit(phone: Phone, name = this.random.one(this.deck)) {
    vi.setSystemTime(Date.now() + 1000)
    const outcome = await play(phone.device, name, this.random)
    if (!outcome?.ok || outcome.changes.length === 0) return
    this.ledger.made(phone, name, outcome, this.dealsOn(phone))
    this.story.push(`${phone.name}: ${name} as ${outcome.actionId}`)
  }

  /** Moves the phone's sync on by one hop, on which its message may be lost, delayed or doubled. */
  async carry(phone: Phone) {
    const { random } = this
    const { call } = phone
    if (!call) return void (await phone.startSync(random.one([0, 0, 6])))
    const isSent = 'answer' in call
    if (!isSent && random.chance(15)) this.late.push([phone, call.message])
    if (random.chance(12)) {
      this.story.push(`${phone.name}: lost ${isSent ? 'an answer' : 'a request'}`)
      await phone.cutOff()
    } else await this.hop(phone, this.pageSize)
  }

  async syncFully(phone: Phone) {
    if (phone.call) await phone.cutOff()
    await phone.startSync(0)
    while (phone.call) await this.hop(phone)
  }

  async deliverLate() {
    const [late] = this.late.splice(this.random.below(this.late.length || 1), 1)
    if (late) await this.deliver(...late)
  }

  async restartPhone(phone: Phone) {
    this.story.push(`${phone.name}: restarted`)
    await phone.close()
    await phone.open()
  }

  async changeRole() {
    const { user, workspaceId } = this.phones[0]!.seat
    const phone = this.phones.at(-1)!
    const role = this.random.one<Role>(['agent', 'agent', 'coordinator', 'viewer'])
    const route = `PATCH /workspaces/${workspaceId}/members/${phone.seat.user.id}`
    await succeeded(caller(this.host.server.url, user.token)(route, { role }))
    this.ledger.roleChanged(phone)
    this.story.push(`${phone.name}: is now ${role}`)
  }

  async backUp() {
    const backup = await backUpFeed(this.host.server.db, this.phones[0]!.seat.workspaceId)
    this.restoreBackup = () => backup(this.host.server.db)
    this.story.push('server: backed up')
  }

  async restore() {
    await this.restoreBackup!()
    this.ledger.restored()
    this.story.push('server: restored')
  }

  /** The network mends: what is late arrives, and everyone syncs until nothing is left to tell. */
  async calmDown() {
    while (this.late.length > 0) await this.deliverLate()
    for (const phone of [...this.phones, ...this.phones]) await this.syncFully(phone)
  }

  /** A new device, which knows only what the server tells it. */
  async witness() {
    const device = await openDevice({ ...this.phones[0]!.seat, url: this.host.server.url })
    await device.sync()
    return device
  }

  async close() {
    for (const phone of this.phones) await phone.close()
    await rm(this.folder, { recursive: true })
  }

  private dealsOn({ device }: Phone) {
    return device.all('SELECT id, propertyId FROM "transaction"') as {
      id: string
      propertyId: string
    }[]
  }

  private async hop(phone: Phone, pageSize?: number) {
    const call = phone.call!
    if (!('answer' in call)) {
      call.answer = await this.deliver(phone, call.message, pageSize)
      if ('pull' in call.message) this.ledger.served(phone)
    } else if (await phone.takeAnswer()) {
      this.ledger.caughtUp(phone)
      this.story.push(`${phone.name}: caught up`)
      this.ledger.faults.push(...(await faultsInDevice(phone.device)))
    }
  }

  private async deliver(phone: Phone, message: Message, pageSize = Infinity) {
    const authorization = () => `Bearer ${phone.seat.user.token}`
    const { sync } = new Api(this.host.server.url, { authorization })
    if ('pull' in message)
      return sync.pull({ ...message.pull, limit: Math.min(pageSize, message.pull.limit!) })
    const response: PushResponse = await sync.push(message.push)
    for (const answer of 'answers' in response ? response.answers : []) {
      if (this.ledger.answered(answer))
        this.story.push(`server: ${answer.status} to ${answer.id} ${answer.message ?? ''}`)
    }
    return response
  }
}
