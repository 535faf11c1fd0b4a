import type { ReactElement } from 'react'
import { makeStyles, radius, size, space, type Tone } from '@/theme'
import { Icon, type IconShape } from './Icon'
import { Tappable, type TapProps } from './Tappable'
import { Text } from './Text'

type Variant = 'filled' | 'outline' | 'text' | 'destructive'

const tones: Record<Variant, Tone | 'onAccent'> = {
  filled: 'onAccent',
  outline: 'accent',
  text: 'accent',
  destructive: 'bad',
}

export interface ButtonProps extends TapProps {
  label: string
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string
  variant?: Variant
  icon?: IconShape
  compact?: boolean
  /** Shares its row with the other buttons that grow. */
  grow?: boolean
}

export function Button({
  label,
  spokenLabel,
  variant = 'filled',
  icon,
  compact,
  grow,
  ...tap
}: ButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Tappable
      {...tap}
      aria-label={spokenLabel ?? label}
      style={[styles.button, compact && styles.compact, styles[variant], grow && styles.grow]}
    >
      {icon && (
        <Icon shape={icon} tone={tones[variant]} size={compact ? size.smallIcon : size.icon} />
      )}
      <Text variant={compact ? 'smallStrong' : 'strong'} tone={tones[variant]} centered>
        {label}
      </Text>
    </Tappable>
  )
}

interface IconButtonProps extends TapProps {
  label: string
  icon: IconShape
  tone?: Tone
}

export function IconButton({ label, icon, tone = 'body', ...tap }: IconButtonProps): ReactElement {
  return (
    <Tappable {...tap} aria-label={label} style={useStyles().square}>
      <Icon shape={icon} tone={tone} size={22} />
    </Tappable>
  )
}

/** The round button that floats over a list. */
export function Fab({ label, icon, ...tap }: Omit<IconButtonProps, 'tone'>): ReactElement {
  return (
    <Tappable {...tap} aria-label={label} style={useStyles().fab}>
      <Icon shape={icon} tone="onAccent" size={26} />
    </Tappable>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const

const useStyles = makeStyles((palette) => ({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.control,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  compact: { minHeight: size.target, paddingHorizontal: 12, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
  filled: { backgroundColor: palette.accent },
  outline: { borderWidth: 1, borderColor: palette.accent },
  text: { paddingHorizontal: space.sm },
  destructive: { borderWidth: 1, borderColor: palette.bad },
  square: { ...centred, width: size.target, height: size.target },
  fab: {
    ...centred,
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
    boxShadow: palette.glow,
  },
}))
