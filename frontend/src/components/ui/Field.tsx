import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { fonts, makeStyles, radius, size, space, usePalette } from '@/theme'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { Stack } from './Layout'
import { ReadOnly } from './Tappable'
import { Text } from './Text'

export interface FieldProps {
  label: string
  hint?: string
  error?: string
}

/** A label above any control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="smallStrong" tone="body">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" tone="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Stack>
  )
}

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  invalid?: boolean
  before?: ReactNode
  after?: ReactNode
}

function Input({ invalid, before, after, onFocus, onBlur, ...input }: InputProps): ReactElement {
  const styles = useStyles()
  const palette = usePalette()
  const [isFocused, setFocused] = useState(false)
  return (
    <View
      style={[
        styles.box,
        input.readOnly && styles.readOnly,
        isFocused && styles.focused,
        invalid && styles.invalid,
        isFocused && invalid && styles.focusedInvalid,
      ]}
    >
      {before}
      <TextInput
        {...{ 'aria-invalid': invalid }}
        placeholderTextColor={palette.secondary}
        keyboardAppearance={palette.scheme}
        style={[styles.input, input.multiline && styles.multiline]}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        {...input}
      />
      {after}
    </View>
  )
}

export type TextFieldProps = FieldProps & Omit<InputProps, 'invalid'>

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} invalid={Boolean(error)} readOnly={use(ReadOnly)} {...input} />
    </Field>
  )
}

const LONGEST_SEARCH = 200

interface SearchFieldProps {
  label: string
  value: string
  onChange(text: string): void
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={LONGEST_SEARCH}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Icon shape={Search} />}
      after={
        value !== '' && <IconButton label="Clear search" icon={X} onPress={() => onChange('')} />
      }
    />
  )
}

const useStyles = makeStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: palette.controlOutline,
    backgroundColor: palette.card,
  },
  readOnly: { backgroundColor: 'transparent', borderColor: palette.divider },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.bad },
  focusedInvalid: { boxShadow: `0 0 0 1px ${palette.bad}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingVertical: space.sm,
    paddingRight: space.sm,
    color: palette.heading,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
}))
