import { MIN_PASSWORD_LENGTH } from '@deal-workspace/shared'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { FormText, type FormTextProps } from '@/components/form'
import { IconButton } from '@/components/ui'

export function PasswordField<Typed extends FieldValues, Values>({
  isNew,
  ...props
}: FormTextProps<Typed, Values> & { isNew: boolean }): ReactElement {
  const [isShown, setShown] = useState(false)
  return (
    <FormText
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={
        isNew
          ? `At least ${MIN_PASSWORD_LENGTH} characters.`
          : 'Forgot it? Sign in by email link instead.'
      }
      after={
        <IconButton
          label={isShown ? 'Hide password' : 'Show password'}
          icon={isShown ? EyeOff : Eye}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  )
}
