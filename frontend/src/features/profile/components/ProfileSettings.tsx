import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { Group, Row, RowCard, useSheets } from '@/components/ui'
import { useDeviceSettings } from '@/stores/deviceSettings'
import { ProfileSheet } from './ProfileSheet'

export function ProfileSettings(): ReactElement {
  const { name, phone, email } = useDeviceSettings((settings) => settings.profile)
  const sheets = useSheets()
  return (
    <Group title="You">
      <RowCard>
        <Row
          icon={User}
          title={name ?? 'Your name and contact'}
          subtitle={[phone, email].filter(Boolean).join(' · ') || 'Printed on your bid requests'}
          onPress={() => sheets.open(<ProfileSheet />)}
        />
      </RowCard>
    </Group>
  )
}
