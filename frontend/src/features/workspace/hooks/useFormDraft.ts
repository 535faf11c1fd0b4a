import { useEffect } from 'react'
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form'
import { formDraftKey, formDrafts } from '@/stores/formDrafts'
import { useOpenWorkspace } from './useWorkspace'

/** Puts a form's edited fields aside when it unmounts, and back when it mounts again. */
export function useFormDraft<Typed extends FieldValues, Values>(
  form: UseFormReturn<Typed, unknown, Values>,
  formKey: string | undefined,
): void {
  const workspaceKey = useOpenWorkspace().key
  const key = formKey && formDraftKey(workspaceKey, formKey)
  const { getFieldState, getValues, setValue } = form
  useEffect(() => {
    if (!key) return undefined
    for (const [name, value] of Object.entries(formDrafts.get(key) ?? {})) {
      setValue(name as FieldPath<Typed>, value as FieldPathValue<Typed, FieldPath<Typed>>, {
        shouldDirty: true,
      })
    }
    return () => {
      const edited = Object.entries(getValues()).filter(
        ([name]) => getFieldState(name as FieldPath<Typed>).isDirty,
      )
      formDrafts.set(key, Object.fromEntries(edited))
    }
  }, [getFieldState, getValues, key, setValue])
}
