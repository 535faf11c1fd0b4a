import { selectionAsync } from 'expo-haptics'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles, size } from '@/theme'
import { Icon } from './Icon'
import { Tappable, type TapProps } from './Tappable'
import { Text } from './Text'

interface CheckboxProps extends Omit<TapProps, 'onPress'> {
  label: string
  checked: boolean
  onChange(checked: boolean): unknown
  /** Prints the label beside the box. Leave it off in a row that already shows it. */
  showsLabel?: boolean
}

export function Checkbox({
  label,
  checked,
  onChange,
  showsLabel,
  ...tap
}: CheckboxProps): ReactElement {
  const styles = useStyles()
  function toggle(): unknown {
    void selectionAsync()
    return onChange(!checked)
  }
  return (
    <Tappable
      {...tap}
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={toggle}
      style={[styles.target, !showsLabel && styles.alone]}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon shape={Check} tone="onAccent" size={size.smallIcon} />}
      </View>
      {showsLabel && <Text>{label}</Text>}
    </Tappable>
  )
}

const useStyles = makeStyles((palette) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.target,
    minWidth: size.target,
  },
  alone: { justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.controlOutline,
  },
  checked: { backgroundColor: palette.accent, borderColor: palette.accent },
}))
