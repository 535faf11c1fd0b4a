import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { use, type ReactElement, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { size, space } from '@/theme'
import { Backdrop, BrandLogo } from './Brand'
import { IconButton } from './Button'
import { Cramped, Inline, Stack } from './Layout'
import { Text } from './Text'

interface ScreenProps {
  /** Above the tab bar, which already clears the home bar. */
  inTabs?: boolean
  /** Uses the whole window, where other screens keep to a readable width. */
  wide?: boolean
  children: ReactNode
}

/** Keeps a screen clear of the system bars and the keyboard. */
export function Screen({ inTabs, wide, children }: ScreenProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Backdrop />
      <View
        style={[
          styles.fill,
          {
            paddingTop: top,
            paddingBottom: inTabs ? 0 : bottom,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <View style={[styles.fill, !wide && styles.readable]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  )
}

interface ScreenHeaderProps {
  title: string
  subtitle?: string
  onBack?: () => unknown
  /** Icon buttons at the end. */
  children?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <Inline gap="xs" style={onBack ? styles.innerHeader : styles.topHeader}>
      {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <Stack gap="none" grow>
        <Text variant={onBack ? 'heading' : 'display'} level={1} numberOfLines={2} pinned>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" numberOfLines={1} pinned>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
      {!onBack && <BrandLogo />}
    </Inline>
  )
}

/** The scrolling body of a screen or section. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.padded, styles.spaced, use(Cramped) && styles.cramped]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  topHeader: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm },
  innerHeader: { paddingHorizontal: space.xs, paddingVertical: space.xs, minHeight: 56 },
  padded: { padding: space.md, paddingBottom: space.xl },
  cramped: { paddingHorizontal: space.sm },
  spaced: { gap: space.lg },
})
