import type { Concern, ConcernFinder } from '../deals/concern'
import { repairWarning } from './schedule'

const UNDATED = 'No date yet'
const UNFINISHED = 'Not complete'

export const repairConcerns: ConcernFinder = (deal, now) => {
  const groups = new Map<string, { level: Concern['level']; ids: string[]; title: string }>()
  for (const repair of deal.repairs.filter(({ status }) => status !== 'complete')) {
    const { label, level } = repairWarning(deal, repair, now.date) ?? {
      label: repair.status === 'pending' ? UNDATED : UNFINISHED,
      level: repair.status === 'pending' ? ('warning' as const) : ('open' as const),
    }
    const group = groups.get(label) ?? { level, ids: [], title: repair.title }
    group.ids.push(repair.id)
    groups.set(label, group)
  }
  return [...groups].map(([label, { level, ids, title }]) => ({
    text: `${ids.length > 1 ? `${ids.length} repairs` : title}: ${label.toLowerCase()}`,
    section: 'repairs',
    recordId: ids.length > 1 ? undefined : ids[0],
    level,
    dueBy: 'walkthrough',
  }))
}
