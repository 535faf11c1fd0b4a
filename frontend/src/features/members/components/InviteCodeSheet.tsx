import type { IssuedInvite } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import {
  Button,
  Card,
  messageOf,
  Notice,
  Sheet,
  showDone,
  showProblem,
  Text,
} from '@/components/ui'
import { textSharing } from '@/services/textSharing'

export function InviteCodeSheet({ invite }: { invite: IssuedInvite }): ReactElement {
  async function pass(): Promise<void> {
    try {
      await textSharing.pass(invite.invitation)
      if (textSharing.verb === 'Copy') showDone('The invite is copied')
    } catch (error) {
      showProblem(`The invite could not be passed on. (${messageOf(error)})`)
    }
  }

  return (
    <Sheet
      title="Invite ready"
      subtitle={invite.email}
      footer={<Button label={`${textSharing.verb} invite`} onPress={pass} />}
    >
      {invite.isMailed ? (
        <Notice tone="good" text="The invite was emailed. You can also pass it on yourself." />
      ) : (
        <Notice tone="warning" text="No email was sent, so pass the invite on yourself." />
      )}
      <Card>
        <Text variant="label">Invite code</Text>
        <Text variant="figure" selectable>
          {invite.code}
        </Text>
      </Card>
      <Text variant="small">It works once, and is shown only now.</Text>
    </Sheet>
  )
}
