import { profileForm } from '@deal-workspace/shared'
import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { FormSheet, FormText } from '@/components/form'
import { ReadOnly, useThisSheet } from '@/components/ui'
import { useDeviceSettings } from '@/stores/deviceSettings'

interface ProfileSheetProps {
  saveLabel?: string
  onSaved?(): unknown
}

export function ProfileSheet({ saveLabel, onSaved }: ProfileSheetProps): ReactElement {
  const { name, phone, email } = useDeviceSettings((settings) => settings.profile)
  const { close } = useThisSheet()
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: { name: name ?? '', phone: phone ?? '', email: email ?? '' },
  })
  const submit = form.handleSubmit(async (profile) => {
    useDeviceSettings.setState({ profile })
    await onSaved?.()
    close()
  })
  const { control } = form
  return (
    // These belong to the device, so a deal that is read-only does not lock them.
    <ReadOnly value={false}>
      <FormSheet
        form={{ ...form, submit: () => submit() }}
        title="Your name and contact"
        subtitle="Printed on your bid requests"
        saveLabel={saveLabel}
      >
        <FormText
          control={control}
          name="name"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormText control={control} name="phone" label="Phone" autoComplete="tel" inputMode="tel" />
        <FormText
          control={control}
          name="email"
          label="Email"
          autoComplete="email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSheet>
    </ReadOnly>
  )
}
