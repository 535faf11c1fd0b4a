import type { Outcome } from '@deal-workspace/shared'
import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useRef } from 'react'
import { useForm, type FieldPath, type FieldValues } from 'react-hook-form'
import type { z } from 'zod'
import type { SavingForm } from '@/components/form'
import { useFormDraft } from './useFormDraft'
import { useWrite, type Write } from './useWrite'

interface ActionFormOptions<Typed extends FieldValues, Values, Result> {
  /** Turns what was typed into values. */
  schema: z.ZodType<Values, Typed>
  /** What is stored, as it would be typed. Fields that the user has not edited follow it. */
  values: NoInfer<Typed>
  /** Keeps unsaved fields under this key while the form is not on screen. */
  draftKey?: string
  /** Null leaves the form as it is, where the user backed out of a question. */
  save(values: Values, write: Write): Promise<Outcome<Result> | null>
  onSaved?(result: Result): void
}

/** A form that saves through the write path. A refusal is shown beside the field that it names. */
export function useActionForm<Typed extends FieldValues, Values extends FieldValues, Result>({
  schema,
  values,
  draftKey,
  save,
  onSaved,
}: ActionFormOptions<Typed, Values, Result>): SavingForm<Typed, Values> {
  const write = useWrite()
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  })
  const { isDirty } = form.formState
  const attempt = useRef({ isSaving: false, hasSaved: false })
  const stored = useRef(values)
  useEffect(() => {
    stored.current = values
  })
  useFormDraft(form, draftKey)

  async function store(parsed: Values): Promise<void> {
    const outcome = await save(parsed, write)
    if (!outcome) return
    if (!outcome.ok) {
      const { field, message } = outcome.refusal
      const name = field !== undefined && field in values ? (field as FieldPath<Typed>) : 'root'
      return form.setError(name, { message }, { shouldFocus: true })
    }
    attempt.current.hasSaved = true
    form.reset(draftKey ? stored.current : form.getValues(), { keepDirtyValues: false })
    onSaved?.(outcome.result)
  }

  async function submit(): Promise<void> {
    const { isSaving, hasSaved } = attempt.current
    if (isSaving || (hasSaved && !isDirty)) return
    attempt.current.isSaving = true
    try {
      await form.handleSubmit(store)()
    } finally {
      attempt.current.isSaving = false
    }
  }

  return { ...form, submit }
}
