import { saveTerms, termsAsTyped, termsForm } from '@deal-workspace/shared'
import { useMemo, type ReactElement } from 'react'
import { FormFooter } from '@/components/form'
import { Button, Page, showDone, Stack } from '@/components/ui'
import { OnFocusedRecord, useDeal } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { makeStyles, space } from '@/theme'
import { LiveSummary } from './LiveSummary'
import { TermsFields } from './TermsFields'

export function TermsSection(): ReactElement {
  const styles = useStyles()
  const { terms, transaction, workspace } = useDeal()
  const stored = termsAsTyped(terms)
  const form = useActionForm({
    schema: useMemo(() => termsForm(workspace.country), [workspace.country]),
    values: stored,
    draftKey: terms.id,
    save: (values, write) => write(saveTerms, { transactionId: transaction.id, terms: values }),
    onSaved: () => showDone('Terms saved'),
  })

  function open(target: string): void {
    // The carousel must bring this page into view first, or focusing would scroll it there itself.
    if (target in stored) requestAnimationFrame(() => form.setFocus(target as keyof typeof stored))
  }

  return (
    <>
      <OnFocusedRecord section="terms" onOpen={open} />
      <Page>
        <TermsFields form={form} />
        <LiveSummary control={form.control} />
      </Page>
      {form.formState.isDirty && (
        <Stack gap="sm" style={styles.saveBar}>
          <FormFooter
            form={form}
            saveLabel="Save terms"
            secondary={
              <Button
                variant="text"
                label="Discard"
                onPress={() => form.reset(stored, { keepDirtyValues: false })}
              />
            }
          />
        </Stack>
      )}
    </>
  )
}

const useStyles = makeStyles((palette) => ({
  saveBar: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
}))
