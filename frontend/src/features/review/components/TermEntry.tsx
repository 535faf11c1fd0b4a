import {
  acceptSuggestion,
  enterTermFromPage,
  financingTypeLabels,
  Refusal,
  termLabel,
  termOfTarget,
  wordingOf,
  wordTerm,
  type DealAction,
  type Outcome,
  type PageSource,
  type ReviewLine,
  type TermName,
} from '@deal-workspace/shared'
import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { z } from 'zod'
import { FormAmount, FormChoice, FormDate, FormText } from '@/components/form'
import { Choices, choicesFrom, showDone, Text } from '@/components/ui'
import { useDeal } from '@/features/current-deal'
import { useConfirmDateMoves } from '@/features/deadlines'
import { useActionForm, useWrite } from '@/features/workspace'
import { EntryPanel } from './EntryPanel'

const terms = Object.values(termOfTarget)
const termChoices = terms.map((value) => ({ value, label: termLabel(value) }))

/** The action reads the text, so that a typed term and an accepted one cannot be judged apart. */
const entryForm = z.object({ term: z.enum(terms), typed: z.string() })
type Entry = z.infer<typeof entryForm>

function TermInput({ control }: { control: Control<Entry, unknown, Entry> }): ReactElement {
  const deal = useDeal()
  const term = useWatch({ control, name: 'term' })
  const current = deal.terms[term]
  const hint = `In Terms now: ${current === null ? 'blank' : wordTerm(term, current, wordingOf(deal))}`
  const input = { control, name: 'typed', label: termLabel(term), hint } as const
  if (term === 'financingType')
    return <FormChoice {...input} choices={choicesFrom(financingTypeLabels)} />
  if (term.endsWith('Cents')) return <FormAmount {...input} />
  if (term.endsWith('Date')) return <FormDate {...input} />
  return <FormText {...input} label={`${input.label}, in days`} inputMode="numeric" />
}

interface TermEntryProps {
  /** The page that is showing. */
  source: PageSource
  /** The suggestion that is being corrected. Without one, the user chooses the term. */
  line?: ReviewLine
  onClose(): void
}

export function TermEntry({ source, line, onClose }: TermEntryProps): ReactElement {
  const transactionId = useDeal().transaction.id
  const confirmDateMoves = useConfirmDateMoves()
  const write = useWrite()

  async function commit<Input>(
    action: DealAction<Input>,
    values: Input,
  ): Promise<Outcome<void> | null> {
    const input = { ...values, transactionId }
    if (!(await confirmDateMoves(action, input))) return null
    const outcome = await write(action, input)
    return outcome.ok
      ? outcome
      : { ok: false, refusal: new Refusal(outcome.refusal.message, 'typed') }
  }

  const form = useActionForm({
    schema: entryForm,
    values: {
      term: termOfTarget[line?.suggestion.target ?? 'terms.price'],
      typed: line?.typed ?? '',
    },
    draftKey: `review/${line?.suggestion.id ?? source.documentId}`,
    save: ({ term, typed }) =>
      line
        ? commit(acceptSuggestion, { suggestionId: line.suggestion.id, typed })
        : commit(enterTermFromPage, { ...source, term, typed }),
    onSaved() {
      showDone('Saved to Terms')
      onClose()
    },
  })
  const chosen = useWatch({ control: form.control, name: 'term' })

  function choose(term: TermName): void {
    form.setValue('term', term, { shouldDirty: true })
    form.resetField('typed')
  }

  return (
    <EntryPanel
      title={line ? 'Edit suggestion' : `Term from page ${source.page}`}
      form={form}
      saveLabel={line ? 'Accept' : 'Save term'}
      onClose={onClose}
    >
      {line ? (
        <Text variant="small">{line.suggestion.excerpt}</Text>
      ) : (
        <Choices scrolls label="Term" choices={termChoices} value={chosen} onChange={choose} />
      )}
      <TermInput control={form.control} />
    </EntryPanel>
  )
}
