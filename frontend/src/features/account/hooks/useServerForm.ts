import { zodResolver } from '@hookform/resolvers/zod'
import { useRef } from 'react'
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form'
import type { z } from 'zod'
import type { SavingForm } from '@/components/form'
import { messageOf, showProblem } from '@/components/ui'
import { ApiError } from '@/services/api'

export const WAITING_LABEL = 'One moment…'

interface ServerFormOptions<Typed extends FieldValues, Values> {
  schema: z.ZodType<Values, Typed>
  defaults: NoInfer<Typed>
  send(values: Values): Promise<unknown>
}

export interface ServerForm<Typed extends FieldValues, Values> extends SavingForm<Typed, Values> {
  /** The button's label, or what it says while the server answers. */
  sendLabel(label: string): string
}

/** A form that goes to the server. A refusal is shown beside the field that it names. */
export function useServerForm<Typed extends FieldValues, Values extends FieldValues>({
  schema,
  defaults,
  send,
}: ServerFormOptions<Typed, Values>): ServerForm<Typed, Values> {
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Typed>,
  })
  const isBusy = useRef(false)

  async function submit(): Promise<void> {
    if (isBusy.current) return
    isBusy.current = true
    try {
      await form.handleSubmit((values) => send(values))()
    } catch (error) {
      const field = error instanceof ApiError ? error.field : undefined
      const name = field !== undefined && field in defaults ? (field as FieldPath<Typed>) : 'root'
      form.setError(name, { message: messageOf(error) }, { shouldFocus: true })
    } finally {
      isBusy.current = false
    }
  }

  const { isSubmitting } = form.formState
  return { ...form, submit, sendLabel: (label) => (isSubmitting ? WAITING_LABEL : label) }
}

/** A button's call to the server. A failure is shown as a toast. */
export async function askServer(call: () => Promise<unknown>): Promise<{ ok: boolean }> {
  try {
    await call()
    return { ok: true }
  } catch (error) {
    showProblem(messageOf(error))
    return { ok: false }
  }
}
