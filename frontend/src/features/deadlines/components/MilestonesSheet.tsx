import {
  addMilestones,
  comesFromTerms,
  countedDate,
  countOf,
  directionOf,
  formatDate,
  milestonesOnOffer,
  offsetToward,
  suitsDeal,
  typedDays,
  wordPeriodUnit,
  type DeadlineTemplate,
  type Period,
} from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { Button, Checkbox, Inline, Row, RowCard, Sheet, Text, useThisSheet } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { DayOffChips } from './DayOffChips'
import { DaysBox } from './DaysBox'

interface Offer extends DeadlineTemplate {
  isChosen: boolean
  days: string
}

function readPeriod({ period, days }: Offer): { period?: Period; error?: string } {
  const parsed = typedDays.safeParse(days)
  if (!parsed.success) return { error: parsed.error.issues[0]?.message }
  return { period: { ...period, ...offsetToward(directionOf(period), parsed.data) } }
}

interface MilestoneRowProps {
  offer: Offer
  onChange(patch: Partial<Offer>): void
}

function MilestoneRow({ offer, onChange }: MilestoneRowProps): ReactElement {
  const deal = useDeal()
  const { period, error } = readPeriod(offer)
  const date = period && countedDate(period, deal)
  const direction = directionOf(offer.period)
  const isFromTerms = comesFromTerms(offer)
  return (
    <Row
      title={offer.title}
      subtitle={
        isFromTerms
          ? 'From Terms, deleted earlier'
          : wordPeriodUnit(period?.offsetDays ? period : offer.period, deal)
      }
      before={
        <Checkbox
          edits
          label={offer.title}
          checked={offer.isChosen}
          onChange={(isChosen) => onChange({ isChosen })}
        />
      }
      badge={
        !isFromTerms && (
          <DaysBox
            label={`${offer.title}, days ${direction}`}
            value={offer.days}
            invalid={offer.isChosen && error !== undefined}
            onChange={(days) => onChange({ days, isChosen: true })}
          />
        )
      }
    >
      {date && (
        <Inline wrap gap="xs">
          <Text variant="smallStrong">{formatDate(date, 'weekday')}</Text>
          <DayOffChips date={date} />
        </Inline>
      )}
      {offer.isChosen && error && (
        <Text variant="small" tone="bad" role="alert">
          {error}
        </Text>
      )}
    </Row>
  )
}

export function MilestonesSheet(): ReactElement {
  const deal = useDeal()
  const { close } = useThisSheet()
  const add = useDealAction(addMilestones)
  const [offered] = useState(() =>
    milestonesOnOffer(deal).map((milestone) => ({
      ...milestone,
      isChosen: suitsDeal(milestone, deal),
      days: String(Math.abs(milestone.period.offsetDays)),
    })),
  )
  const [offers, setOffers] = useState<Offer[]>(offered)
  const chosen = offers.filter(({ isChosen }) => isChosen)
  const offsets = chosen.flatMap((offer) => {
    const { period } = readPeriod(offer)
    return period ? [[offer.source, period.offsetDays] as const] : []
  })

  async function save(): Promise<void> {
    if ((await add({ offsets: Object.fromEntries(offsets) })).ok) close()
  }

  return (
    <Sheet
      title="Usual milestones"
      subtitle="These periods are only a start. Set each to what the contract says."
      hasUnsavedChanges={offers.some(({ days }, position) => days !== offered[position]?.days)}
      footer={
        <Inline>
          <Button
            edits
            grow
            label={`Add ${countOf(chosen.length, 'deadline')}`}
            disabled={chosen.length === 0 || offsets.length < chosen.length}
            onPress={save}
          />
        </Inline>
      }
    >
      <RowCard>
        {offers.map((offer) => (
          <MilestoneRow
            key={offer.source}
            offer={offer}
            onChange={(patch) =>
              setOffers(offers.map((other) => (other === offer ? { ...offer, ...patch } : other)))
            }
          />
        ))}
      </RowCard>
    </Sheet>
  )
}
