import {
  amountAsTyped,
  downPaymentAsTyped,
  loanAfterDownPayment,
  parsePercent,
  termsSoFar,
  type FinancingType,
  type TypedTerms,
} from '@deal-workspace/shared'
import { use, useRef } from 'react'
import { FormCountry } from '@/components/form'

export interface TypedTermsAccess {
  read(): TypedTerms
  write(name: 'loanAmountCents' | 'downPaymentPct', text: string): void
}

interface LinkedFinancing {
  onPrice(): void
  onLoan(): void
  onDownPayment(): void
  onFinancing(type: FinancingType | null): void
}

/** The loan and the down payment fill each other in. A new price keeps whichever was typed last. */
export function useLinkedFinancing({ read, write }: TypedTermsAccess): LinkedFinancing {
  const country = use(FormCountry)
  const typedLast = useRef<'loan' | 'downPayment'>('loan')

  function onLoan(): void {
    typedLast.current = 'loan'
    write('downPaymentPct', downPaymentAsTyped(termsSoFar(read(), country)))
  }

  function onDownPayment(): void {
    typedLast.current = 'downPayment'
    const { priceCents } = termsSoFar(read(), country)
    const percent = parsePercent(read().downPaymentPct)
    write(
      'loanAmountCents',
      priceCents && percent.ok
        ? amountAsTyped(loanAfterDownPayment(priceCents, percent.value))
        : '',
    )
  }

  return {
    onLoan,
    onDownPayment,
    onPrice() {
      const { loanAmountCents, downPaymentPct } = read()
      const hasOnlyPercent = loanAmountCents === '' && downPaymentPct !== ''
      if (typedLast.current === 'downPayment' || hasOnlyPercent) onDownPayment()
      else onLoan()
    },
    onFinancing(type) {
      if (type !== 'cash' && read().loanAmountCents !== '0') return
      write('loanAmountCents', type === 'cash' ? '0' : '')
      onLoan()
    },
  }
}
