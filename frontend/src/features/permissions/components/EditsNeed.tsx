import type { Actor } from '@deal-workspace/shared'
import { use, useCallback, type ReactElement, type ReactNode } from 'react'
import { ReadOnly, SheetWrapper } from '@/components/ui'
import { useActor } from '@/features/workspace'

interface EditsNeedProps {
  rule(actor: Actor): boolean
  children: ReactNode
}

/** Disables the edit controls inside it, and in the sheets that they open, unless the rule holds. */
export function EditsNeed({ rule, children }: EditsNeedProps): ReactElement {
  const wrapOutside = use(SheetWrapper)
  const wrapSheet = useCallback(
    (sheet: ReactNode) => wrapOutside(<EditsNeed rule={rule}>{sheet}</EditsNeed>),
    [rule, wrapOutside],
  )
  return (
    <ReadOnly value={!rule(useActor())}>
      <SheetWrapper value={wrapSheet}>{children}</SheetWrapper>
    </ReadOnly>
  )
}
