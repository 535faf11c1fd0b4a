import { suggestedRequestTitle, type Finding } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormDate, FormText } from '@/components/form'
import { Notice } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { FormFindings } from '@/features/findings'
import { FormContractors, type BidRequestControl } from './FormContractors'

interface BidRequestFieldsProps {
  control: BidRequestControl
  /** The findings to choose among, or null where they can no longer change. */
  findings: readonly Finding[] | null
}

export function BidRequestFields({ control, findings }: BidRequestFieldsProps): ReactElement {
  const deal = useDeal()
  const findingIds = useWatch({ control, name: 'findingIds' })
  return (
    <>
      {findings ? (
        <FormFindings control={control} name="findingIds" label="Findings" findings={findings} />
      ) : (
        <Notice text="Contractors already have this request, so its findings stay as they are." />
      )}
      <FormContractors control={control} />
      <FormDate control={control} name="replyBy" label="Reply by" hint="Optional" />
      <FormText
        control={control}
        name="title"
        label="Title"
        hint="Optional"
        placeholder={findingIds.length > 0 ? suggestedRequestTitle(deal, findingIds) : undefined}
      />
    </>
  )
}
