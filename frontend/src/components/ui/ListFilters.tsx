import type { ReactElement } from 'react'
import { space } from '@/theme'
import { Choices, type ChoicesProps } from './Choices'
import { SearchField, type SearchFieldProps } from './Field'
import { Stack } from './Layout'

interface ListFiltersProps<Value> {
  search: SearchFieldProps
  /** Null is "All", which is put first. */
  pills: ChoicesProps<Value | null>
}

/** The search box and filter pills that stay above a home tab's list. */
export function ListFilters<Value>({ search, pills }: ListFiltersProps<Value>): ReactElement {
  return (
    <Stack gap="xs" style={{ paddingHorizontal: space.md }}>
      <SearchField {...search} />
      <Choices scrolls {...pills} choices={[{ value: null, label: 'All' }, ...pills.choices]} />
    </Stack>
  )
}
