import {
  editOfferDetails,
  offerDetailsAsTyped,
  offerDetailsForm,
  sideLabels,
  type Offer,
  type OfferKind,
  type TypedOfferDetails,
} from '@deal-workspace/shared'
import { use, type ReactElement } from 'react'
import { FormProvider, useFormContext } from 'react-hook-form'
import { FormChoice, FormCountry, FormDate, FormSheet, FormText } from '@/components/form'
import { choicesFrom, useThisSheet } from '@/components/ui'
import { FormDocument } from '@/features/documents'
import { useActionForm } from '@/features/workspace'

export function MadeByField(): ReactElement {
  const { control } = useFormContext<TypedOfferDetails>()
  return (
    <FormChoice control={control} name="madeBy" label="Made by" choices={choicesFrom(sideLabels)} />
  )
}

export function PaperworkFields({ kind }: { kind: OfferKind }): ReactElement {
  const { control } = useFormContext<TypedOfferDetails>()
  return (
    <>
      <FormDate control={control} name="expiresOn" label="Expires" hint="Optional. Its last day." />
      <FormDocument
        control={control}
        name="documentId"
        label="Document"
        category={kind === 'amendment' ? 'addendum' : 'contract'}
      />
      <FormText control={control} name="notes" label="Notes" multiline />
    </>
  )
}

/** What an offer proposes is history, but its signed copy often arrives later. */
export function OfferDetailsSheet({ offer }: { offer: Offer }): ReactElement {
  const { id: offerId, transactionId, kind } = offer
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: offerDetailsForm(use(FormCountry)),
    values: offerDetailsAsTyped(offer),
    save: (details, write) => write(editOfferDetails, { ...details, offerId, transactionId }),
    onSaved: close,
  })
  return (
    <FormSheet form={form} title="Edit details" saveLabel="Save details">
      <FormProvider {...form}>
        <MadeByField />
        <PaperworkFields kind={kind} />
      </FormProvider>
    </FormSheet>
  )
}
