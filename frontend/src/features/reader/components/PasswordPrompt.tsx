import Lock from 'lucide-react-native/icons/lock'
import { useState, type ReactElement } from 'react'
import { Button, EmptyState, Page, Stack, TextField } from '@/components/ui'

interface PasswordPromptProps {
  /** The password that was just tried, if any. */
  refused: string | undefined
  onTry(password: string): void
}

export function PasswordPrompt({ refused, onTry }: PasswordPromptProps): ReactElement {
  const [password, setPassword] = useState(refused ?? '')
  const submit = (): void => onTry(password)
  return (
    <Page>
      <EmptyState
        icon={Lock}
        title="This PDF needs a password"
        text="Its sender can tell you what it is. The app does not keep it."
      >
        <Stack style={{ width: 280 }}>
          <TextField
            autoFocus
            secureTextEntry
            readOnly={false}
            label="Password"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="go"
            value={password}
            error={password === refused ? 'That password did not open it.' : undefined}
            onChangeText={setPassword}
            onSubmitEditing={submit}
          />
          <Button label="Open" onPress={submit} />
        </Stack>
      </EmptyState>
    </Page>
  )
}
