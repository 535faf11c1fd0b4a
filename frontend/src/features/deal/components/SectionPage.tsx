import { sectionLabels, type Section } from '@deal-workspace/shared'
import { memo, useEffect, useState, type ReactElement } from 'react'
import { Inert } from '@/components/ui'
import { ActivitySection } from '@/features/activity'
import { BidsSection } from '@/features/bids'
import { ChecklistSection } from '@/features/checklists'
import { DealContext, useDeal } from '@/features/current-deal'
import { DeadlinesSection } from '@/features/deadlines'
import { DocumentsSection } from '@/features/documents'
import { InspectionSection } from '@/features/inspection'
import { OverviewSection } from '@/features/overview'
import { RepairsSection } from '@/features/repairs'
import { TermsSection } from '@/features/terms'
import { InView } from '@/features/workspace'

const NEIGHBOUR_DELAY_MS = 250

// Made once, so that React skips a section unless a context that it reads has changed.
const contents: Record<Section, ReactElement> = {
  overview: <OverviewSection />,
  terms: <TermsSection />,
  deadlines: <DeadlinesSection />,
  documents: <DocumentsSection />,
  inspection: <InspectionSection />,
  bids: <BidsSection />,
  repairs: <RepairsSection />,
  checklist: <ChecklistSection />,
  activity: <ActivitySection />,
}

interface SectionPageProps {
  section: Section
  isCurrent: boolean
  /** One swipe away. */
  isNear: boolean
}

/**
 * A page that is off screen keeps the deal as it last saw it, so taps never wait on it. A timer
 * brings a neighbour up to date: a deferred render can be dropped after FlashList has acted on it.
 */
export const SectionPage = memo(function SectionPage({
  section,
  isCurrent,
  isNear,
}: SectionPageProps): ReactElement {
  const deal = useDeal()
  const [shown, setShown] = useState(isCurrent ? deal : null)
  if (isCurrent && shown !== deal) setShown(deal)

  useEffect(() => {
    if (!isNear) return undefined
    const timer = setTimeout(() => setShown(deal), NEIGHBOUR_DELAY_MS)
    return () => clearTimeout(timer)
  }, [deal, isNear])

  return (
    <Inert
      when={!isCurrent}
      role="tabpanel"
      aria-label={sectionLabels[section]}
      style={{ flex: 1 }}
    >
      <DealContext value={shown}>
        <InView value={isCurrent}>{shown && contents[section]}</InView>
      </DealContext>
    </Inert>
  )
})
