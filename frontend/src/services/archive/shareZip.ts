import { draftOutgoing } from '../sharing'
import { writeZip, type AddToZip } from './writeZip'

/** Writes a ZIP to disk and shares it. One that fails midway is removed, and never shared. */
export async function shareZip<Result>(
  name: string,
  fill: (add: AddToZip) => Promise<Result>,
): Promise<Result> {
  const draft = await draftOutgoing(name, 'application/zip')
  try {
    const result = await writeZip(draft.append, fill)
    await draft.share()
    return result
  } catch (error) {
    // The first failure is the one to report. What is left goes before the next share.
    await draft.discard().catch(() => undefined)
    throw error
  }
}
