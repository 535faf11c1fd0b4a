import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { space, usePalette } from '@/theme'
import { Button } from './Button'
import { IconTile, type IconShape } from './Icon'
import { Stack } from './Layout'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconShape
  title: string
  text: string
  /** The button for what to do next. */
  children?: ReactNode
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <Stack style={styles.centred}>
      <IconTile shape={icon} size={56} />
      <Stack gap="xs">
        <Text variant="heading" level={2} centered>
          {title}
        </Text>
        <Text tone="secondary" centered>
          {text}
        </Text>
      </Stack>
      {children ? <Stack gap="sm">{children}</Stack> : null}
    </Stack>
  )
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error)
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown
  onRetry: () => unknown
}): ReactElement {
  return (
    <EmptyState icon={CircleAlert} title="That did not load" text={messageOf(error)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  )
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown }
  children(data: Data): ReactNode
}

/** Shows loading, then an error with a retry, then the data. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { accent } = usePalette()
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />
  if (query.data === undefined)
    return <ActivityIndicator aria-label="Loading" color={accent} style={styles.centred} />
  return children(query.data)
}

const styles = StyleSheet.create({
  centred: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 400,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
})
