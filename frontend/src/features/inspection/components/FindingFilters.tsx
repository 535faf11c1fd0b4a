import {
  countOf,
  earlierLocations,
  filterFindings,
  findingOutcomeLabels,
  severityLabels,
  type Finding,
  type FindingFilter,
} from '@deal-workspace/shared'
import ListFilter from 'lucide-react-native/icons/list-filter'
import { useState, type ReactElement } from 'react'
import {
  Button,
  Choices,
  choicesFrom,
  Group,
  Inline,
  Sheet,
  Stack,
  useSheets,
  useThisSheet,
  type Choice,
} from '@/components/ui'
import { useDeal } from '@/features/current-deal'

/** "All 80", "Safety 3" and so on: what each choice would show, with the other filters kept. */
function countedChoices<Field extends keyof FindingFilter>(
  findings: readonly Finding[],
  filter: FindingFilter,
  field: Field,
  choices: readonly Choice<FindingFilter[Field]>[],
): Choice<FindingFilter[Field] | null>[] {
  return [{ value: null, label: 'All' }, ...choices].map(({ value, label }) => ({
    value,
    label: `${label} ${filterFindings(findings, { ...filter, [field]: value }).length}`,
  }))
}

interface FilterProps {
  filter: FindingFilter
  onChange(filter: FindingFilter): void
}

function FilterSheet({ filter: initial, onChange }: FilterProps): ReactElement {
  const { findings } = useDeal()
  const { close } = useThisSheet()
  const [filter, setFilter] = useState(initial)
  function change(part: Partial<FindingFilter>): void {
    setFilter({ ...filter, ...part })
    onChange({ ...filter, ...part })
  }
  const locations = earlierLocations(findings)
    .sort((left, right) => left.localeCompare(right))
    .map((label) => ({ label, value: label }))
  const count = countOf(filterFindings(findings, filter).length, 'finding')
  return (
    <Sheet title="Filter findings" footer={<Button label={`Show ${count}`} onPress={close} />}>
      <Group title="Outcome">
        <Choices
          label="Outcome"
          choices={countedChoices(findings, filter, 'outcome', choicesFrom(findingOutcomeLabels))}
          value={filter.outcome}
          onChange={(outcome) => change({ outcome })}
        />
      </Group>
      <Group title="Location">
        <Choices
          label="Location"
          choices={countedChoices(findings, filter, 'location', locations)}
          value={filter.location}
          onChange={(location) => change({ location })}
        />
      </Group>
    </Sheet>
  )
}

/** `children` stand opposite the filter button. */
export function FindingFilters({
  filter,
  onChange,
  children,
}: FilterProps & { children: ReactElement | false }): ReactElement {
  const { findings } = useDeal()
  const sheets = useSheets()
  const inForce = [filter.outcome && findingOutcomeLabels[filter.outcome], filter.location]
    .filter(Boolean)
    .join(', ')
  return (
    <Stack gap="none">
      <Choices
        scrolls
        label="Severity"
        choices={countedChoices(findings, filter, 'severity', choicesFrom(severityLabels))}
        value={filter.severity}
        onChange={(severity) => onChange({ ...filter, severity })}
      />
      <Inline spread wrap>
        <Button
          compact
          variant="text"
          icon={ListFilter}
          label={inForce ? `Filter: ${inForce}` : 'Filter'}
          onPress={() => sheets.open(<FilterSheet filter={filter} onChange={onChange} />)}
        />
        {children}
      </Inline>
    </Stack>
  )
}
