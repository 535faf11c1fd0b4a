import {
  formatInstant,
  offerTerms,
  wordingOf,
  type DateString,
  type Offer,
} from '@deal-workspace/shared'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { Button, Card, Group, Inline, Stack, Text, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { PendingSync } from '@/features/sync'
import { useNow } from '@/features/workspace'
import { LogOfferSheet } from './LogOfferSheet'
import { OfferChip } from './OfferChip'
import { OfferSheet } from './OfferSheet'
import { TermChangeLines } from './TermChanges'

function OfferCard({ offer, today }: { offer: Offer; today: DateString }): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const { changed, kept } = offerTerms(deal, offer)
  const shown = offer.kind === 'offer' ? [...changed, ...kept] : changed
  return (
    <Card onPress={() => sheets.open(<OfferSheet offerId={offer.id} />)}>
      <Inline spread wrap alignTop>
        <Stack gap="none">
          <Text variant="strong">{wordingOf(deal).nameOf('offer', offer.id)}</Text>
          <Text variant="small">{formatInstant(offer.createdAt, deal.workspace.timeZone)}</Text>
        </Stack>
        <OfferChip offer={offer} today={today} />
      </Inline>
      {shown.length > 0 && <TermChangeLines changes={shown} />}
      {offer.notes ? (
        <Text variant="small" tone="body" numberOfLines={2}>
          {offer.notes}
        </Text>
      ) : null}
      <PendingSync alone id={offer.id} />
    </Card>
  )
}

/** The newest entry and any that wait for an answer. The rest unfold, so the form stays near. */
export function OfferHistory(): ReactElement {
  const newestFirst = [...useDeal().offers].reverse()
  const today = useNow().date
  const sheets = useSheets()
  const [showsAll, setShowsAll] = useState(false)
  const current = newestFirst.filter(
    ({ status }, position) => position === 0 || status === 'proposed',
  )
  const earlierCount = newestFirst.length - current.length

  return (
    <Group
      title="Offer history"
      aside={
        <Button
          edits
          compact
          variant="text"
          icon={Plus}
          label="Log"
          spokenLabel="Log an offer, counter or amendment"
          onPress={() => sheets.open(<LogOfferSheet />)}
        />
      }
    >
      {newestFirst.length === 0 && (
        <Text variant="small">
          Log each offer, counter and amendment, or just type the terms below.
        </Text>
      )}
      {(showsAll ? newestFirst : current).map((offer) => (
        <OfferCard key={offer.id} offer={offer} today={today} />
      ))}
      {earlierCount > 0 && (
        <Button
          compact
          variant="text"
          label={showsAll ? 'Hide earlier' : `Show ${earlierCount} earlier`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Group>
  )
}
