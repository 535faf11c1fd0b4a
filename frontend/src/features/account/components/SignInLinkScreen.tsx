import { redeemLinkSchema } from '@deal-workspace/shared'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import MailCheck from 'lucide-react-native/icons/mail-check'
import MailX from 'lucide-react-native/icons/mail-x'
import type { ReactElement } from 'react'
import { goBack, routes, startOverAt } from '@/components/navigation'
import {
  Button,
  EmptyState,
  messageOf,
  Notice,
  Page,
  Screen,
  ScreenHeader,
  useSheets,
} from '@/components/ui'
import { completeSignIn, useAccount } from '@/services/account'
import { ApiError, defaultServer, PublicApi, serverAddressField, serverName } from '@/services/api'
import { WAITING_LABEL } from '../hooks/useServerForm'
import { NewPasswordSheet } from './NewPasswordSheet'

const linkSchema = redeemLinkSchema.extend({ server: serverAddressField })

function DeadLink({ text }: { text: string }): ReactElement {
  return (
    <EmptyState icon={MailX} title="This link does not work" text={text}>
      <Button label="Go to sign in" onPress={() => router.replace(routes.signIn)} />
    </EmptyState>
  )
}

function Invitation({ server, token }: { server: string; token: string }): ReactElement {
  const { user, lastServer } = useAccount()
  const sheets = useSheets()
  const name = serverName(server)
  const isKnown = server === (lastServer ?? serverAddressField.safeParse(defaultServer()).data)
  const { mutate, error, isPending } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const signedIn = await new PublicApi(server).redeemLink({ token })
      await completeSignIn(server, signedIn)
      startOverAt(routes.workspaces)
      const signedInUser = useAccount.getState().user
      if (signedInUser?.hasPassword === false) sheets.open(<NewPasswordSheet user={signedInUser} />)
    },
  })

  if (error instanceof ApiError && error.status === 410) return <DeadLink text={error.message} />
  return (
    <EmptyState
      icon={MailCheck}
      title={`Sign in to ${name}?`}
      text="Go on only if you asked for this link."
    >
      {!isKnown && (
        <Notice
          tone="warning"
          text={`${name} is not the server that this device uses. Whoever runs it can read the deals that you put there.`}
        />
      )}
      {user && (
        <Notice
          text={`If the link is not for ${user.email} on ${serverName(user.server)}, that account is signed out here. Its unsent work is kept.`}
        />
      )}
      {error && <Notice tone="bad" text={messageOf(error)} />}
      <Button
        label={isPending ? WAITING_LABEL : 'Sign in'}
        disabled={isPending}
        onPress={() => mutate()}
      />
    </EmptyState>
  )
}

/** Anyone can send a link, and mail scanners open them, so nothing is sent before a tap. */
export function SignInLinkScreen({ link }: { link: object }): ReactElement {
  const { data } = linkSchema.safeParse(link)
  return (
    <Screen>
      <ScreenHeader title="Sign-in link" onBack={() => goBack()} />
      <Page>
        {data ? <Invitation {...data} /> : <DeadLink text="It is incomplete. Ask for a new one." />}
      </Page>
    </Screen>
  )
}
