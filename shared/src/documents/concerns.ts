import type { Concern, ConcernFinder } from '../deals/concern'
import { holdupOf, type Holdup } from './routing'

const MOST_LINES_OF_A_KIND = 3

const kinds: Record<Holdup['kind'], { level: Concern['level']; folded: string }> = {
  declined: { level: 'bad', folded: 'were declined' },
  waiting: { level: 'warning', folded: 'are waiting on signatures' },
  unsent: { level: 'open', folded: 'have signers still to send to' },
}

export const documentConcerns: ConcernFinder = (deal, now) => {
  const held = deal.documents.flatMap((document) => {
    const holdup = holdupOf(deal, document, now.date)
    return holdup ? { document, ...holdup } : []
  })
  return Object.entries(kinds).flatMap(([kind, { level, folded }]): Concern[] => {
    const alike = held.filter((holdup) => holdup.kind === kind)
    const concern = { section: 'documents', level, dueBy: 'closing' } as const
    if (alike.length > MOST_LINES_OF_A_KIND)
      return [{ ...concern, text: `${alike.length} documents ${folded}` }]
    return alike.map(({ document, text }) => ({
      ...concern,
      text: `${document.title}: ${text}`,
      recordId: document.id,
    }))
  })
}
