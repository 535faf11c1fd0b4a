import type { PullRequest, PushRequest, Role } from '@deal-workspace/shared'
import { openDevice, type Device, type Seat } from '../sync/device'

export type Message = { push: PushRequest } | { pull: PullRequest }

interface Call {
  message: Message
  /** Set once the server has handled the message. */
  answer?: unknown
  resolve(answer: never): void
  reject(error: Error): void
}

const CUT_OFF = new Error('The connection was cut off.')

/** A real client whose sync stands still at each message, until the simulation decides its fate. */
export class Phone {
  device!: Device
  call?: Call
  private onStill?: (hasFinished: boolean) => void
  private onFault?: (error: unknown) => void

  constructor(
    readonly name: string,
    readonly seat: Seat,
    private readonly path: string,
    private readonly newId: () => string,
  ) {}

  async open() {
    this.device = await openDevice(this.seat, this.path, this.newId)
    this.device.sqlite.pragma('synchronous = OFF')
    this.followRole()
  }

  async close() {
    if (this.call) await this.cutOff()
    this.device.sqlite.close()
  }

  startSync(setbacks: number) {
    const hold = (message: Message) =>
      new Promise<never>((resolve, reject) => {
        this.call = { message, resolve, reject }
        this.onStill!(false)
      })
    return this.untilStill(() =>
      this.device
        .sync({ push: (push) => hold({ push }), pull: (pull) => hold({ pull }) }, setbacks)
        .then(
          () => {
            this.followRole()
            this.onStill!(true)
          },
          (error) => (error === CUT_OFF ? this.onStill!(false) : this.onFault!(error)),
        ),
    )
  }

  /** Returns whether that finished the sync. */
  takeAnswer() {
    const { resolve, answer } = this.call!
    return this.untilStill(() => resolve(answer as never))
  }

  cutOff() {
    const { reject } = this.call!
    return this.untilStill(() => reject(CUT_OFF))
  }

  private untilStill(resume: () => unknown) {
    this.call = undefined
    return new Promise<boolean>((onStill, onFault) => {
      Object.assign(this, { onStill, onFault })
      resume()
    })
  }

  private followRole() {
    const [member] = this.device.all(`SELECT role FROM member WHERE id = '${this.seat.user.id}'`)
    if (member) this.device.actor.role = member.role as Role
  }
}
