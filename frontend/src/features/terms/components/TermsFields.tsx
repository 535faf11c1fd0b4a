import {
  contingencyLabels,
  financingTypeLabels,
  keysOf,
  type FinancingType,
  type TypedTerms,
} from '@deal-workspace/shared'
import { memo, type ReactElement, type ReactNode } from 'react'
import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form'
import { useWindowDimensions } from 'react-native'
import { FormAmount, FormChoice, FormDate, FormText } from '@/components/form'
import { choicesFrom, Group, Inline, Stack, Text } from '@/components/ui'
import { useLinkedFinancing } from '../hooks/useLinkedFinancing'
import { WaiveLoanNotice } from './WaiveLoanNotice'

const financingChoices = [...choicesFrom(financingTypeLabels), { value: null, label: 'Not set' }]

/** Two to a line where they fit. */
function Half({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions()
  return (
    <Stack style={{ flexGrow: 1, flexBasis: '40%', minWidth: 140 * Math.min(fontScale, 2) }}>
      {children}
    </Stack>
  )
}

const unit = (text: string): ReactElement => (
  <Text tone="secondary" aria-hidden style={{ flexShrink: 0, paddingRight: 12 }}>
    {text}
  </Text>
)

type FieldsProps = Pick<
  UseFormReturn<TypedTerms>,
  'control' | 'getValues' | 'setValue' | 'getFieldState'
> & { isProposal?: boolean }

/** Each field follows its own value, so the form's other changes need not draw them all again. */
const Fields = memo(function Fields({ isProposal, ...form }: FieldsProps): ReactElement {
  const { control } = form
  const isCash = useWatch({ control, name: 'financingType' }) === 'cash'
  const linked = useLinkedFinancing({
    read: () => form.getValues(),
    write: (name, text) =>
      form.setValue(name, text, {
        shouldDirty: true,
        shouldValidate: form.getFieldState(name).invalid,
      }),
  })

  return (
    <>
      <Group title="Money">
        <FormAmount
          control={control}
          name="priceCents"
          label="Price"
          onChangeText={linked.onPrice}
        />
        <Inline wrap alignTop gap="md">
          <Half>
            <FormAmount control={control} name="earnestMoneyCents" label="Earnest money" />
          </Half>
          <Half>
            <FormAmount control={control} name="concessionsCents" label="Seller concessions" />
          </Half>
        </Inline>
      </Group>
      <Group title="Financing">
        <FormChoice<TypedTerms, TypedTerms, FinancingType | null>
          control={control}
          name="financingType"
          label="Type"
          choices={financingChoices}
          onChoose={linked.onFinancing}
        />
        <Inline wrap alignTop gap="md">
          <Half>
            <FormAmount
              control={control}
              name="loanAmountCents"
              label="Loan amount"
              onChangeText={linked.onLoan}
              {...(isCash && { readOnly: true, hint: 'Cash has no loan.' })}
            />
          </Half>
          <Half>
            <FormText
              control={control}
              name="downPaymentPct"
              label="Down payment"
              inputMode="decimal"
              after={unit('%')}
              onChangeText={linked.onDownPayment}
              {...(isCash && { readOnly: true })}
            />
          </Half>
        </Inline>
        {isCash && !isProposal && <WaiveLoanNotice />}
      </Group>
      <Group title="Dates">
        {!isProposal && (
          <FormDate control={control} name="acceptanceDate" label="Acceptance date" />
        )}
        <FormDate control={control} name="closingDate" label="Closing date" />
      </Group>
      <Group title="Contingencies">
        <Text variant="small">
          Days after acceptance. Leave blank any that the contract lacks. Sale is the sale of the
          buyer’s own home.
        </Text>
        <Inline wrap alignTop gap="md">
          {keysOf(contingencyLabels).map((type) => (
            <Half key={type}>
              <FormText
                control={control}
                name={`${type}Days`}
                label={`${contingencyLabels[type]} days`}
                inputMode="numeric"
              />
            </Half>
          ))}
        </Inline>
      </Group>
    </>
  )
})

/** The fields of the form around it. A proposal has no acceptance date until it is accepted. */
export function TermsFields({ isProposal }: { isProposal?: boolean }): ReactElement {
  const { control, getValues, setValue, getFieldState } = useFormContext<TypedTerms>()
  return <Fields {...{ control, getValues, setValue, getFieldState, isProposal }} />
}
