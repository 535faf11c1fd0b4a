import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles, radius, size, space } from '@/theme'
import { IconButton } from './Button'
import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface PickerFieldProps extends FieldProps {
  value: string | null | undefined
  placeholder: string
  onPress(): unknown
  onClear?(): void
}

/** A field whose value is chosen in a sheet. Its button is named "Label: value". */
export function PickerField({
  value,
  placeholder,
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactElement {
  const styles = useStyles()
  const canClear = Boolean(value) && onClear
  return (
    <Field {...field}>
      <View style={[styles.box, field.error ? styles.invalid : null]}>
        <Tappable
          edits
          aria-label={`${field.label}: ${value ?? placeholder}`}
          onPress={onPress}
          style={styles.button}
        >
          <Text tone={value ? 'heading' : 'secondary'}>{value ?? placeholder}</Text>
          {!canClear && <Icon shape={ChevronDown} />}
        </Tappable>
        {canClear && (
          <IconButton
            edits
            label={`Clear ${field.label.toLowerCase()}`}
            icon={X}
            tone="secondary"
            onPress={canClear}
          />
        )}
      </View>
    </Field>
  )
}

const useStyles = makeStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: palette.controlOutline,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.bad },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: size.control - 2,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
}))
