import { addProperty, amountAsTyped, editProperty, propertyForm } from '@deal-workspace/shared'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { FormSheet } from '@/components/form'
import { routes } from '@/components/navigation'
import { useThisSheet } from '@/components/ui'
import { useDeal, useMayEditProperty } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { PropertyFields, type TypedProperty } from './PropertyFields'

const blankProperty: TypedProperty = {
  address: '',
  city: '',
  region: '',
  postal: '',
  type: 'single',
  listPriceCents: '',
  side: 'buyer',
  clientId: null,
}

export function NewPropertySheet(): ReactElement {
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: propertyForm,
    values: blankProperty,
    save: (values, write) => write(addProperty, values),
    onSaved(transactionId) {
      close()
      router.push(routes.deal(transactionId))
    },
  })
  return (
    <FormSheet form={form} title="New property" saveLabel="Save property">
      <PropertyFields control={form.control} />
    </FormSheet>
  )
}

export function EditPropertySheet(): ReactElement {
  const { property, transaction, participants } = useDeal()
  const mayEditProperty = useMayEditProperty()
  const { close } = useThisSheet()
  const form = useActionForm({
    schema: propertyForm,
    values: {
      address: property.address,
      city: property.city ?? '',
      region: property.region ?? '',
      postal: property.postal ?? '',
      type: property.type,
      listPriceCents: amountAsTyped(property.listPriceCents),
      side: transaction.side,
      clientId: participants.find(({ isClient }) => isClient)?.personId ?? null,
    },
    save: (values, write) =>
      write(editProperty, { ...values, propertyId: property.id, transactionId: transaction.id }),
    onSaved: close,
  })
  return (
    <FormSheet form={form} title="Edit property" saveLabel="Save property">
      <PropertyFields control={form.control} locksProperty={!mayEditProperty} />
    </FormSheet>
  )
}
