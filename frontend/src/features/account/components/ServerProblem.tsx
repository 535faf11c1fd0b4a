import type { ReactElement } from 'react'
import { Button, Inline, messageOf, Notice } from '@/components/ui'

interface ServerProblemProps {
  error: unknown
  /** What still works. */
  comfort: string
  onRetry(): unknown
}

/** For a screen that carries on with what the device knows. */
export function ServerProblem({
  error,
  comfort,
  onRetry,
}: ServerProblemProps): ReactElement | null {
  if (!error) return null
  return (
    <Notice tone="warning" text={`${messageOf(error)} ${comfort}`}>
      <Inline>
        <Button compact variant="outline" label="Try again" onPress={onRetry} />
      </Inline>
    </Notice>
  )
}
