import {
  acceptanceForm,
  acceptOffer,
  dateAsTyped,
  hasExpired,
  setsAcceptanceDate,
  termChanges,
  type Offer,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { FormDate, FormSheet } from '@/components/form'
import { Notice, showDone, Text, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useConfirmDateMoves } from '@/features/deadlines'
import { useActionForm, useNow } from '@/features/workspace'
import { TermChangesGroup } from './TermChanges'

/** Shows what would be written against the Terms as they are now, which may have changed since. */
export function AcceptOfferSheet({ offer }: { offer: Offer }): ReactElement {
  const { id: offerId, transactionId, kind } = offer
  const deal = useDeal()
  const today = useNow().date
  const { closeAll } = useSheets()
  const confirmDateMoves = useConfirmDateMoves()
  const form = useActionForm({
    schema: acceptanceForm(deal.workspace.country),
    values: { acceptanceDate: dateAsTyped(deal.terms.acceptanceDate ?? today) },
    async save({ acceptanceDate }, write) {
      const input = { transactionId, offerId, acceptanceDate }
      return (await confirmDateMoves(acceptOffer, input)) ? write(acceptOffer, input) : null
    },
    onSaved() {
      closeAll()
      showDone(`Accepted the ${kind}`)
    },
  })
  const changes = termChanges(deal, deal.terms, offer.proposed)

  return (
    <FormSheet form={form} title={`Accept this ${kind}`} saveLabel={`Accept ${kind}`}>
      {hasExpired(offer, today) && (
        <Notice
          tone="warning"
          text={`This ${kind} has expired. Accept it only if it was signed in time, or extended.`}
        />
      )}
      {setsAcceptanceDate(offer) && (
        <>
          <FormDate control={form.control} name="acceptanceDate" label="Acceptance date" />
          <Text variant="small">
            {deal.terms.acceptanceDate
              ? 'This date is already in the Terms. Changing it moves each contingency.'
              : 'Each contingency counts from this day.'}
          </Text>
        </>
      )}
      <TermChangesGroup title="Writes to the Terms" changes={changes} />
      {changes.length === 0 && <Text>It changes no amount or period in the Terms.</Text>}
    </FormSheet>
  )
}
