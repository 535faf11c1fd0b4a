import { listInWords, type Printout } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Button, Notice } from '@/components/ui'

interface LacksNoticeProps {
  printout: Printout
  onRetry(): unknown
}

export function LacksNotice({ printout, onRetry }: LacksNoticeProps): ReactElement | null {
  if (printout.lacks.length === 0) return null
  return (
    <Notice
      tone="warning"
      text={`This copy lacks ${listInWords(printout.lacks)}, which could not be loaded. A teammate's files arrive once both of you have been online.`}
    >
      <Button compact variant="outline" label="Try again" onPress={onRetry} />
    </Notice>
  )
}
