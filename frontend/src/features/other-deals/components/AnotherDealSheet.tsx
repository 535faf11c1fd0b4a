import { addAnotherDeal, anotherDealForm, sideLabels } from '@deal-workspace/shared'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormChoice, FormSheet } from '@/components/form'
import { routes } from '@/components/navigation'
import { choicesFrom, showDone, Text, useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { FormPerson } from '@/features/people'
import { useActionForm } from '@/features/workspace'

export function AnotherDealSheet(): ReactElement {
  const { property, transaction, participants } = useDeal()
  const { close } = useThisSheet()
  // A seller is the same in each deal on their property. A buyer seldom is.
  const seller = participants.find(({ isClient, role }) => isClient && role === 'seller')
  const form = useActionForm({
    schema: anotherDealForm,
    values: { side: transaction.side, clientId: seller?.personId ?? null },
    save: (values, write) => write(addAnotherDeal, { ...values, propertyId: property.id }),
    onSaved(transactionId) {
      close()
      router.push(routes.deal(transactionId))
      showDone('Started another deal')
    },
  })
  const { control } = form
  const side = useWatch({ control, name: 'side' })

  return (
    <FormSheet form={form} title="Another deal" subtitle={property.address} saveLabel="Start deal">
      <Text>It starts at Offer with blank terms. The deal you are in stays as it is.</Text>
      <FormChoice
        control={control}
        name="side"
        label="You represent the"
        choices={choicesFrom(sideLabels)}
      />
      <FormPerson control={control} name="clientId" label="Client" role={side} />
    </FormSheet>
  )
}
