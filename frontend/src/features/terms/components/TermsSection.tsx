import { saveTerms, termsAsTyped, termsForm } from '@deal-workspace/shared'
import { useMemo, type ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { FormFooter } from '@/components/form'
import { Button, Page, showDone, Stack, useSheets } from '@/components/ui'
import { OnFocusedRecord, useDeal } from '@/features/current-deal'
import { useConfirmDateMoves } from '@/features/deadlines'
import { useActionForm } from '@/features/workspace'
import { makeStyles, space } from '@/theme'
import { LiveSummary } from './LiveSummary'
import { OfferHistory } from './OfferHistory'
import { OfferSheet } from './OfferSheet'
import { TermsFields } from './TermsFields'

export function TermsSection(): ReactElement {
  const styles = useStyles()
  const { terms, transaction, workspace } = useDeal()
  const sheets = useSheets()
  const confirmDateMoves = useConfirmDateMoves()
  const stored = termsAsTyped(terms)
  const form = useActionForm({
    schema: useMemo(() => termsForm(workspace.country), [workspace.country]),
    values: stored,
    draftKey: terms.id,
    async save(values, write) {
      const input = { transactionId: transaction.id, terms: values }
      return (await confirmDateMoves(saveTerms, input)) ? write(saveTerms, input) : null
    },
    onSaved: () => showDone('Terms saved'),
  })

  function open(target: string): void {
    if (!(target in stored)) return sheets.open(<OfferSheet offerId={target} />)
    // The carousel must bring this page into view first, or focusing would scroll it there itself.
    requestAnimationFrame(() => form.setFocus(target as keyof typeof stored))
  }

  return (
    <>
      <OnFocusedRecord section="terms" onOpen={open} />
      <Page>
        <OfferHistory />
        <FormProvider {...form}>
          <TermsFields />
          <LiveSummary />
        </FormProvider>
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
