import { countryNames, setRegion, type Country } from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { Choices, choicesFrom, Sheet, useThisSheet } from '@/components/ui'
import { useConfirmedWrite } from '@/features/deadlines'
import { useWorkspace } from '@/features/workspace'

export function CountrySheet(): ReactElement {
  const { workspace } = useWorkspace()
  const { close } = useThisSheet()
  const write = useConfirmedWrite()
  async function choose(country: Country): Promise<void> {
    if ((await write(setRegion, { country }))?.ok) close()
  }
  return (
    <Sheet
      title="Country"
      subtitle="Sets the holidays, the currency sign and the order of day and month in typed dates."
    >
      <Choices
        edits
        label="Country"
        choices={choicesFrom(countryNames)}
        value={workspace.country}
        onChange={choose}
      />
    </Sheet>
  )
}
