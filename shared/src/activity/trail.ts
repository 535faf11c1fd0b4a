import { recordKinds, type ActivityEntry } from '../records'
import { wallClockAt, type DateString } from '../values'

const verbs: Record<ActivityEntry['action'], string> = {
  created: 'Added',
  updated: 'Changed',
  deleted: 'Deleted',
  overwritten: 'Overwritten:',
}
const targetNames = { ...recordKinds, member: { noun: 'member', plural: 'members' } }
const SMALLEST_FOLDED_RUN = 4

/** Entries that read as one line: a single entry, or one tap's many like changes. */
export type TrailRun = [ActivityEntry, ...ActivityEntry[]]

export interface TrailDay {
  date: DateString
  runs: TrailRun[]
}

export function headlineOf(run: TrailRun): string {
  const [{ action, targetType, targetLabel }] = run
  const { noun, plural } = targetNames[targetType]
  if (run.length > 1) return `${verbs[action]} ${run.length} ${plural}`
  return `${verbs[action]} ${noun}${targetLabel && ` “${targetLabel}”`}`
}

function foldRuns(entries: readonly ActivityEntry[]): TrailRun[] {
  const runs = new Map<string, TrailRun>()
  for (const entry of entries) {
    const key = `${entry.actionId}/${entry.action}/${entry.targetType}`
    const run = runs.get(key)
    if (run) run.push(entry)
    else runs.set(key, [entry])
  }
  return [...runs.values()].flatMap((run) =>
    run.length >= SMALLEST_FOLDED_RUN ? [run] : run.map((entry): TrailRun => [entry]),
  )
}

/** Groups entries, given newest first, by their day in the workspace's zone. */
export function trailByDay(entries: readonly ActivityEntry[], timeZone: string): TrailDay[] {
  const days: TrailDay[] = []
  for (const run of foldRuns(entries)) {
    const { date } = wallClockAt(run[0].at, timeZone)
    const day = days.at(-1)
    if (day?.date === date) day.runs.push(run)
    else days.push({ date, runs: [run] })
  }
  return days
}
