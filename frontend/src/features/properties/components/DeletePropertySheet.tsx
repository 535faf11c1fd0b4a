import { countOf, deleteProperty, propertyDeletionForm } from '@deal-workspace/shared'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { FormSheet, FormText } from '@/components/form'
import { routes } from '@/components/navigation'
import { Loaded, Notice, showDone, useThisSheet } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { PropertyExports } from '@/features/export'
import { useActionForm, useRead } from '@/features/workspace'

export function DeletePropertySheet(): ReactElement {
  const { id: propertyId, address } = useDeal().property
  const { close } = useThisSheet()
  const contents = useRead({ key: ['property', propertyId] }, (store) => store.read({ propertyId }))
  const form = useActionForm({
    schema: propertyDeletionForm,
    values: { typedAddress: '' },
    save: (values, write) => write(deleteProperty, { propertyId, ...values }),
    onSaved() {
      close()
      router.dismissTo(routes.deals)
      showDone(`Deleted ${address}`)
    },
  })

  return (
    <FormSheet form={form} title="Delete this property" saveLabel="Delete for good" destructive>
      <Loaded query={contents}>
        {({ transaction, document, attachment }) => (
          <Notice
            tone="warning"
            text={`This deletes ${countOf(transaction.length, 'deal')} with ${countOf(document.length, 'document')}, ${countOf(attachment.length, 'attachment')} and all deadlines and reminders. It cannot be undone. The activity trail stays in Settings.`}
          />
        )}
      </Loaded>
      <PropertyExports propertyId={propertyId} />
      <FormText
        control={form.control}
        name="typedAddress"
        label="Type the address to confirm"
        hint={address}
        autoCorrect={false}
      />
    </FormSheet>
  )
}
