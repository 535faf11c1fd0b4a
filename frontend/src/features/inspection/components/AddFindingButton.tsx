import { countOf, worstFirst, type Finding } from '@deal-workspace/shared'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Button, Inline, Sheet, useSheets } from '@/components/ui'
import { sectionLooks, useDeal } from '@/features/current-deal'
import { FindingRows } from '@/features/findings'
import { FindingSheet } from './FindingSheet'
import { NewFindingSheet } from './NewFindingSheet'

interface SourcePage {
  documentId: string
  page: number
}

function useFindingsOn({ documentId, page }: SourcePage): Finding[] {
  return useDeal().findings.filter(
    (finding) => finding.documentId === documentId && finding.page === page,
  )
}

function PageFindingsSheet(source: SourcePage): ReactElement {
  const sheets = useSheets()
  return (
    <Sheet title={`Findings on page ${source.page}`}>
      <FindingRows
        findings={worstFirst(useFindingsOn(source))}
        onOpen={(id) => sheets.open(<FindingSheet findingId={id} />)}
      />
    </Sheet>
  )
}

/** For the viewer: records a finding on the page that is showing, and leads to those already on it. */
export function AddFindingButton(source: SourcePage): ReactElement {
  const sheets = useSheets()
  const { length } = useFindingsOn(source)
  return (
    <Inline>
      {length > 0 && (
        <Button
          compact
          variant="outline"
          icon={sectionLooks.inspection.icon}
          label={String(length)}
          spokenLabel={`${countOf(length, 'finding')} on this page`}
          onPress={() => sheets.open(<PageFindingsSheet {...source} />)}
        />
      )}
      <Button
        edits
        compact
        grow
        icon={Plus}
        label="Add finding"
        onPress={() => sheets.open(<NewFindingSheet {...source} />)}
      />
    </Inline>
  )
}
