import { magicLinkSchema, signInSchema, signUpSchema } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { z } from 'zod'
import { FormFooter, FormText } from '@/components/form'
import { Choices, choicesFrom, Notice, Page, Screen, ScreenHeader, Stack } from '@/components/ui'
import { completeSignIn, useAccount } from '@/services/account'
import { defaultServer, PublicApi, serverAddressField } from '@/services/api'
import { useServerForm } from '../hooks/useServerForm'
import { EmailField } from './EmailField'
import { PasswordField } from './PasswordField'

type Way = 'password' | 'link' | 'signUp'

const wayLabels: Record<Way, string> = {
  password: 'Password',
  link: 'Email link',
  signUp: 'New account',
}

// One form serves all three ways, so what was typed carries over from one to the next.
const anyWay = z.object({ server: serverAddressField, name: z.string(), password: z.string() })
const ways = {
  password: { schema: anyWay.extend(signInSchema.shape), button: 'Sign in' },
  link: { schema: anyWay.extend(magicLinkSchema.shape), button: 'Email me a link' },
  signUp: { schema: anyWay.extend(signUpSchema.shape), button: 'Create account' },
}

interface SignInScreenProps {
  onBack(): void
  onSignedIn(isSameUser: boolean): void
}

export function SignInScreen({ onBack, onSignedIn }: SignInScreenProps): ReactElement {
  const { user, lastServer } = useAccount()
  const [way, setWay] = useState<Way>('password')
  const [mailedTo, setMailedTo] = useState<string | null>(null)
  const form = useServerForm({
    schema: ways[way].schema,
    defaults: {
      server: lastServer ?? defaultServer(),
      name: '',
      email: user?.email ?? '',
      password: '',
    },
    async send({ server, name, email, password }) {
      const api = new PublicApi(server)
      setMailedTo(null)
      if (way === 'link') {
        await api.sendLink({ email })
        return setMailedTo(email)
      }
      if (way === 'signUp') await api.signUp({ name, email, password })
      onSignedIn(await completeSignIn(server, await api.signIn({ email, password })))
    },
  })
  const { control, submit } = form

  function chooseWay(chosen: Way): void {
    setWay(chosen)
    setMailedTo(null)
    form.clearErrors()
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" subtitle="To work in a shared workspace" onBack={onBack} />
      <Page>
        {user?.isExpired && (
          <Notice
            tone="warning"
            text={`Your sign-in has ended. Anything that you have not sent is kept, and is sent when you sign in again as ${user.email}. If your password no longer works, use an email link.`}
          />
        )}
        <Stack>
          <Choices
            label="How to sign in"
            choices={choicesFrom(wayLabels)}
            value={way}
            onChange={chooseWay}
          />
          {way === 'signUp' && (
            <FormText
              control={control}
              name="name"
              label="Your name"
              autoComplete="name"
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
          <EmailField
            control={control}
            name="email"
            autoComplete="email"
            onSubmitEditing={submit}
          />
          {way !== 'link' && (
            <PasswordField
              control={control}
              name="password"
              label="Password"
              isNew={way === 'signUp'}
              onSubmitEditing={submit}
            />
          )}
          <FormText
            control={control}
            name="server"
            label="Server address"
            hint="Your brokerage or your invite gives this."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        </Stack>
        <Stack gap="sm">
          <Stack aria-live="polite">
            {mailedTo && (
              <Notice
                tone="good"
                text={`A link is on its way to ${mailedTo}. Open it on this device. It works once.`}
              />
            )}
          </Stack>
          <FormFooter form={form} saveLabel={form.sendLabel(ways[way].button)} />
        </Stack>
      </Page>
    </Screen>
  )
}
