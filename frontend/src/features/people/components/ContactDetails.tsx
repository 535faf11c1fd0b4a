import {
  callLink,
  emailLink,
  personRoleLabels,
  textLink,
  type Person,
} from '@deal-workspace/shared'
import Mail from 'lucide-react-native/icons/mail'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Pencil from 'lucide-react-native/icons/pencil'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { IconButton, Inline, Row, RowCard, Stack, Text, useSheets } from '@/components/ui'
import { openContactLink } from '../openContactLink'
import { Avatar } from './Avatar'
import { EditPersonSheet } from './PersonSheets'

interface ContactDetailsProps {
  person: Person
  onDeleted?(): void
}

export function ContactDetails({ person, onDeleted }: ContactDetailsProps): ReactElement {
  const { name, role, company, phone, email } = person
  const sheets = useSheets()
  const edit = (): void => sheets.open(<EditPersonSheet person={person} onDeleted={onDeleted} />)

  return (
    <Stack>
      <Inline gap="md">
        <Avatar large person={person} />
        <Stack gap="none" grow>
          <Text variant="title" level={2}>
            {name}
          </Text>
          <Text tone="secondary">{personRoleLabels[role]}</Text>
          {company ? <Text variant="small">{company}</Text> : null}
        </Stack>
        <IconButton edits label="Edit person" icon={Pencil} onPress={edit} />
      </Inline>
      <RowCard>
        {phone ? (
          <Row
            icon={Phone}
            title={phone}
            subtitle="Call"
            onPress={() => openContactLink(callLink(phone))}
            after={
              <IconButton
                label={`Text ${name}`}
                icon={MessageSquare}
                tone="accent"
                onPress={() => openContactLink(textLink(phone))}
              />
            }
          />
        ) : (
          <Row edits icon={Phone} tone="secondary" title="Add a phone number" onPress={edit} />
        )}
        {email ? (
          <Row
            icon={Mail}
            title={email}
            subtitle="Email"
            onPress={() => openContactLink(emailLink(email))}
          />
        ) : (
          <Row edits icon={Mail} tone="secondary" title="Add an email address" onPress={edit} />
        )}
      </RowCard>
    </Stack>
  )
}
