import { termsSoFar, termsSummary, type TypedTerms } from '@deal-workspace/shared'
import { use, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormCountry } from '@/components/form'
import { Card, Group, Text } from '@/components/ui'

export function LiveSummary(): ReactElement {
  const country = use(FormCountry)
  const summary = termsSummary(termsSoFar(useWatch<TypedTerms>(), country), country)
  return (
    <Group title="In plain language">
      <Card>
        <Text tone={summary ? 'body' : 'secondary'}>
          {summary || 'The summary appears here as you type.'}
        </Text>
      </Card>
    </Group>
  )
}
