import type { ReactElement } from 'react'
import { space } from '@/theme'
import { Choices, SearchField, Stack, type ChoicesProps } from './ui'

interface FilterBarProps<Value> extends Omit<ChoicesProps<Value | null>, 'edits' | 'scrolls'> {
  searchLabel: string
  search: string
  onSearch(search: string): void
}

/** A search field over one line of filters, above a list. It adds the choice "All", which is null. */
export function FilterBar<Value>({
  searchLabel,
  search,
  onSearch,
  choices,
  ...filter
}: FilterBarProps<Value>): ReactElement {
  return (
    <Stack gap="xs" style={{ paddingHorizontal: space.md }}>
      <SearchField label={searchLabel} value={search} onChange={onSearch} />
      <Choices scrolls choices={[{ value: null, label: 'All' }, ...choices]} {...filter} />
    </Stack>
  )
}
