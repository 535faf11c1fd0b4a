import { sectionLabels, type Section } from '@deal-workspace/shared'
import { memo, useDeferredValue, useState, type ReactElement } from 'react'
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

/** A page that is off screen mounts and follows the deal in the background, so taps never wait on it. */
export const SectionPage = memo(function SectionPage({
  section,
  isCurrent,
  isNear,
}: SectionPageProps): ReactElement {
  const deal = useDeal()
  const laggingDeal = useDeferredValue(deal)
  const isWanted = useDeferredValue(isNear, false) || isCurrent
  const [isMounted, setMounted] = useState(isWanted)
  if (isWanted && !isMounted) setMounted(true)

  return (
    <Inert
      when={!isCurrent}
      role="tabpanel"
      aria-label={sectionLabels[section]}
      style={{ flex: 1 }}
    >
      <DealContext value={isCurrent ? deal : laggingDeal}>
        <InView value={isCurrent}>{isMounted && contents[section]}</InView>
      </DealContext>
    </Inert>
  )
})
