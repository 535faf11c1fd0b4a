import {
  documentCategoryLabels,
  documentStatusLabels,
  type DealDocument,
  type DocumentFilter,
} from '@deal-workspace/shared'
import ListFilter from 'lucide-react-native/icons/list-filter'
import { useState, type ReactElement } from 'react'
import { Choices, choicesFrom, IconButton, Inline, SearchField, Stack } from '@/components/ui'

interface DocumentFiltersProps {
  documents: readonly DealDocument[]
  filter: DocumentFilter
  onChange(filter: DocumentFilter): void
}

/** A search field, and behind its filter button the categories and statuses that the deal has. */
export function DocumentFilters({
  documents,
  filter,
  onChange,
}: DocumentFiltersProps): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const categories = choicesFrom(documentCategoryLabels).filter(({ value }) =>
    [filter, ...documents].some(({ category }) => category === value),
  )
  const statuses = choicesFrom(documentStatusLabels).filter(({ value }) =>
    [filter, ...documents].some(({ status }) => status === value),
  )

  // A filter that is out of sight would make documents seem lost.
  function toggle(): void {
    if (isOpen) onChange({ search: filter.search })
    setOpen(!isOpen)
  }

  return (
    <Stack gap="xs">
      <Inline gap="xs">
        <Stack grow>
          <SearchField
            label="Search documents"
            value={filter.search ?? ''}
            onChange={(search) => onChange({ ...filter, search })}
          />
        </Stack>
        <IconButton
          label={isOpen ? 'Remove filters' : 'Filter documents'}
          icon={ListFilter}
          tone={isOpen ? 'accent' : 'body'}
          onPress={toggle}
        />
      </Inline>
      {isOpen && (
        <Stack gap="none">
          <Choices
            scrolls
            label="Category"
            choices={[{ value: null, label: 'Any category' }, ...categories]}
            value={filter.category ?? null}
            onChange={(category) => onChange({ ...filter, category })}
          />
          <Choices
            scrolls
            label="Status"
            choices={[{ value: null, label: 'Any status' }, ...statuses]}
            value={filter.status ?? null}
            onChange={(status) => onChange({ ...filter, status })}
          />
        </Stack>
      )}
    </Stack>
  )
}
