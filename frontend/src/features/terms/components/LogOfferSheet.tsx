import {
  likelyNextOffer,
  logOffer,
  offerDetailsAsTyped,
  offerForm,
  offerKindLabels,
  openOffer,
  termChanges,
  termsAsTyped,
  termsOnTheTable,
  termsSoFar,
  wordingOf,
  type AgreedTerms,
  type TypedTerms,
} from '@deal-workspace/shared'
import { useMemo, useState, type ReactElement } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { FormSheet } from '@/components/form'
import { Choices, choicesFrom, Field, Stack, useSheets } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { MadeByField, PaperworkFields } from './OfferDetails'
import { TermChangesGroup } from './TermChanges'
import { TermsFields } from './TermsFields'

function LiveChanges({ before }: { before: AgreedTerms }): ReactElement {
  const deal = useDeal()
  const typed = termsSoFar(useWatch<TypedTerms>(), deal.workspace.country)
  return <TermChangesGroup title="What it changes" changes={termChanges(deal, before, typed)} />
}

/** Starts from the terms on the table, so the user retypes only what is different. */
export function LogOfferSheet({ countersId }: { countersId?: string }): ReactElement {
  const deal = useDeal()
  const { country } = deal.workspace
  const { closeAll } = useSheets()
  const [waiting] = useState(deal.offers.find(({ id }) => id === countersId) ?? openOffer(deal))
  const [kind, setKind] = useState(likelyNextOffer(deal, waiting).kind)
  const countered = kind === 'counter' ? waiting : undefined
  const before = termsOnTheTable(deal, countered)

  const form = useActionForm({
    schema: useMemo(() => offerForm(country), [country]),
    values: { ...termsAsTyped(before), ...offerDetailsAsTyped(likelyNextOffer(deal, countered)) },
    save: ({ madeBy, expiresOn, documentId, notes, ...proposed }, write) =>
      write(logOffer, {
        ...{ kind, madeBy, expiresOn, documentId, notes, proposed },
        transactionId: deal.transaction.id,
        countersId: countered?.id,
      }),
    onSaved: closeAll,
  })

  return (
    <FormSheet
      tall
      form={form}
      title={`Log ${kind === 'counter' ? 'a' : 'an'} ${kind}`}
      subtitle="Only accepting changes the Terms."
      saveLabel={`Log ${kind}`}
    >
      <FormProvider {...form}>
        <Field
          label="Kind"
          hint={
            countered &&
            `Declines the ${wordingOf(deal).nameOf('offer', countered.id).toLowerCase()}, and keeps what you do not change.`
          }
        >
          <Choices
            edits
            label="Kind"
            choices={choicesFrom(offerKindLabels)}
            value={kind}
            onChange={setKind}
          />
        </Field>
        <MadeByField />
        <Stack gap="lg">
          <TermsFields isProposal />
          <LiveChanges before={before} />
        </Stack>
        <PaperworkFields kind={kind} />
      </FormProvider>
    </FormSheet>
  )
}
