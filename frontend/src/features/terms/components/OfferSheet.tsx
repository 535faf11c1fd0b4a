import {
  deleteOffer,
  formatDate,
  formatInstant,
  offerTerms,
  setOfferStatus,
  wordingOf,
  type Offer,
} from '@deal-workspace/shared'
import FileText from 'lucide-react-native/icons/file-text'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { ClosesItself } from '@/components/ClosesItself'
import {
  Button,
  Choices,
  ConfirmSheet,
  Field,
  IconButton,
  Inline,
  Row,
  RowCard,
  Sheet,
  Text,
  useSheets,
} from '@/components/ui'
import { useDeal, useDealAction, useDealLinks } from '@/features/current-deal'
import { useNow } from '@/features/workspace'
import { AcceptOfferSheet } from './AcceptOfferSheet'
import { LogOfferSheet } from './LogOfferSheet'
import { OfferChip } from './OfferChip'
import { OfferDetailsSheet } from './OfferDetails'
import { TermChangesGroup } from './TermChanges'

const unacceptedStatuses = [
  { value: 'proposed', label: 'Proposed' },
  { value: 'declined', label: 'Declined' },
  { value: 'withdrawn', label: 'Withdrawn' },
] as const

function DeleteOfferSheet({ offer }: { offer: Offer }): ReactElement {
  const remove = useDealAction(deleteOffer)
  return (
    <ConfirmSheet
      destructive
      title={`Delete this ${offer.kind}`}
      text="Delete it only if it was logged by mistake. The Terms do not change."
      confirmLabel={`Delete ${offer.kind}`}
      onConfirm={() => remove({ offerId: offer.id })}
    />
  )
}

export function OfferSheet({ offerId }: { offerId: string }): ReactElement {
  const deal = useDeal()
  const today = useNow().date
  const sheets = useSheets()
  const { openDocument } = useDealLinks()
  const setStatus = useDealAction(setOfferStatus)
  const offer = deal.offers.find(({ id }) => id === offerId)
  if (!offer) return <ClosesItself />

  const { kind, status, documentId, expiresOn, notes } = offer
  const { nameOf } = wordingOf(deal)
  const { changed, kept } = offerTerms(deal, offer)
  const answers = (
    <Inline wrap>
      <Button
        edits
        variant="outline"
        label="Counter"
        onPress={() => sheets.open(<LogOfferSheet countersId={offerId} />)}
      />
      <Button
        edits
        grow
        label="Accept"
        onPress={() => sheets.open(<AcceptOfferSheet offer={offer} />)}
      />
    </Inline>
  )

  return (
    <Sheet
      title={nameOf('offer', offerId)}
      subtitle={`Logged ${formatInstant(offer.createdAt, deal.workspace.timeZone)}`}
      footer={status === 'proposed' && answers}
    >
      <Inline spread>
        <OfferChip offer={offer} today={today} />
        <Inline gap="none">
          <IconButton
            edits
            label="Edit details"
            icon={Pencil}
            onPress={() => sheets.open(<OfferDetailsSheet offer={offer} />)}
          />
          {status !== 'accepted' && (
            <IconButton
              edits
              label={`Delete this ${kind}`}
              icon={Trash}
              onPress={() => sheets.open(<DeleteOfferSheet offer={offer} />)}
            />
          )}
        </Inline>
      </Inline>
      <TermChangesGroup title={kind === 'offer' ? 'Proposes' : 'Changes'} changes={changed} />
      <TermChangesGroup title="Keeps" changes={kept} />
      {notes ? <Text selectable>{notes}</Text> : null}
      {expiresOn && <Text variant="small">{`Open through ${formatDate(expiresOn, 'full')}.`}</Text>}
      {documentId && (
        <RowCard>
          <Row
            icon={FileText}
            title={nameOf('document', documentId)}
            onPress={() => openDocument(documentId)}
          />
        </RowCard>
      )}
      {status !== 'accepted' && (
        <Field label="Status">
          <Choices
            edits
            label="Status"
            choices={unacceptedStatuses}
            value={status}
            onChange={(chosen) => setStatus({ offerId, status: chosen })}
          />
        </Field>
      )}
    </Sheet>
  )
}
