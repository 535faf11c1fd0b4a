import X from 'lucide-react-native/icons/x'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, radius, space } from '@/theme'
import { Button, IconButton } from './Button'
import { Inline, Stack } from './Layout'
import { useThisSheet } from './sheetStack'
import { Text } from './Text'
import { useSheetKeys } from './useSheetKeys'

// The second tap of a double tap on the opening button would otherwise land on the scrim.
const SCRIM_DELAY_MS = 400

export interface SheetProps {
  title: string
  subtitle?: string
  /** Stays in view below the scrolling body. */
  footer?: ReactNode
  /** Dismissing asks first. */
  hasUnsavedChanges?: boolean
  /** Keeps its full height, for a body that changes as the user types. */
  tall?: boolean
  children?: ReactNode
}

export function Sheet({
  title,
  subtitle,
  footer,
  hasUnsavedChanges,
  tall,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isTop, close } = useThisSheet()
  const [isAsking, setAsking] = useState(false)
  const [openedAt] = useState(() => performance.now())
  const panel = useRef<View>(null)
  const dismiss = (): void => (hasUnsavedChanges ? setAsking(true) : close())
  useSheetKeys(panel, isTop, dismiss)

  const question = (
    <>
      <Text variant="strong" role="alert">
        Discard what you entered?
      </Text>
      <Inline>
        <Button label="Discard" variant="destructive" grow onPress={close} />
        <Button label="Keep editing" grow onPress={() => setAsking(false)} />
      </Inline>
    </>
  )

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => performance.now() - openedAt > SCRIM_DELAY_MS && dismiss()}
      />
      <View
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={dismiss}
        style={[
          styles.panel,
          tall && styles.tall,
          { marginTop: insets.top + space.lg, paddingBottom: insets.bottom },
        ]}
      >
        <Inline style={styles.header}>
          <Stack gap="none" grow>
            <Text variant="heading" level={1} numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? <Text variant="small">{subtitle}</Text> : null}
          </Stack>
          <IconButton label="Close" icon={X} onPress={dismiss} />
        </Inline>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {isAsking || footer ? (
          <Stack gap="sm" style={styles.footer}>
            {isAsking ? question : footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles((palette) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: palette.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    backgroundColor: palette.canvas,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.cardOutline,
    boxShadow: palette.glow,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { flexGrow: 1 },
  header: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingTop: 12,
    paddingBottom: space.xs,
  },
  body: { padding: space.md, paddingTop: space.sm, gap: space.md },
  footer: { padding: space.md, borderTopWidth: 1, borderColor: palette.divider },
}))
