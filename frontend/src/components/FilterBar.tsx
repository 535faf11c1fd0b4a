import type { ReactElement, ReactNode } from 'react'
import { space } from '@/theme'
import { Choices, Inline, SearchField, Stack, type ChoicesProps } from './ui'

interface FilterBarProps<Value> extends Omit<ChoicesProps<Value | null>, 'edits' | 'scrolls'> {
  searchLabel: string
  search: string
  onSearch(search: string): void
  /** Stands beside the search field. */
  children?: ReactNode
}

/** A search field over one line of filters, above a list. It adds the choice "All", which is null. */
export function FilterBar<Value>({
  searchLabel,
  search,
  onSearch,
  choices,
  children,
  ...filter
}: FilterBarProps<Value>): ReactElement {
  return (
    <Stack gap="xs" style={{ paddingHorizontal: space.md }}>
      <Inline gap="md">
        <Stack grow>
          <SearchField label={searchLabel} value={search} onChange={onSearch} />
        </Stack>
        {children}
      </Inline>
      <Choices scrolls choices={[{ value: null, label: 'All' }, ...choices]} {...filter} />
    </Stack>
  )
}
