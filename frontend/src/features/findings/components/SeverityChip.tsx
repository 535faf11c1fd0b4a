import { severityLabels, type Severity } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Chip } from '@/components/ui'
import type { Tone } from '@/theme'

const tones: Record<Severity, Tone> = { safety: 'bad', major: 'warning', minor: 'secondary' }

export function SeverityChip({ severity }: { severity: Severity }): ReactElement {
  return <Chip label={severityLabels[severity]} tone={tones[severity]} />
}
