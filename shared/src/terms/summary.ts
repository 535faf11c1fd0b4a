import { contingencyLabels, keysOf, type AgreedTerms, type FinancingType } from '../records'
import { capitalize, countOf, formatDate, formatMoney, listInWords, type Country } from '../values'
import { downPaymentPct } from './downPayment'

const loanNames: Record<Exclude<FinancingType, 'cash'>, string> = {
  conventional: 'a conventional loan',
  fha: 'an FHA loan',
  va: 'a VA loan',
  other: 'a loan',
}

type Money = (cents: number) => string

function offerSentence(
  { priceCents, financingType, loanAmountCents }: AgreedTerms,
  money: Money,
): string | null {
  const offer = priceCents ? `Buyer offers ${money(priceCents)}` : null
  if (financingType === 'cash') return offer ? `${offer} in cash` : 'Buyer pays cash'

  const loanName = loanNames[financingType ?? 'other']
  const loan = loanAmountCents
    ? `${loanName} of ${money(loanAmountCents)}`
    : financingType && loanName
  if (!offer) return loan && `Buyer takes ${loan}`
  const percent = downPaymentPct(priceCents, loanAmountCents)
  const funding = [percent === null ? null : `${percent}% down`, loan].filter(
    (part) => part !== null,
  )
  return funding.length > 0 ? `${offer} with ${listInWords(funding)}` : offer
}

function contingencySentence(terms: AgreedTerms): string | null {
  const periods = keysOf(contingencyLabels).flatMap((type) => {
    const days = terms[`${type}Days`]
    return days === null ? [] : { type, length: countOf(days, 'day') }
  })
  const [first, ...others] = periods
  if (!first) return null
  return listInWords([
    `${capitalize(first.type)} contingency ends ${first.length} after acceptance`,
    ...others.map(({ type, length }) => `${type} after ${length}`),
  ])
}

/** The terms in plain language, leaving out what is blank. Empty where everything is. */
export function termsSummary(terms: AgreedTerms, country: Country): string {
  const money: Money = (cents) => formatMoney(cents, country)
  const { earnestMoneyCents, concessionsCents, acceptanceDate, closingDate } = terms
  return [
    offerSentence(terms, money),
    earnestMoneyCents && `Earnest money is ${money(earnestMoneyCents)}`,
    concessionsCents && `Seller gives ${money(concessionsCents)} in concessions`,
    acceptanceDate && `Accepted on ${formatDate(acceptanceDate)}`,
    contingencySentence(terms),
    closingDate && `Closing is on ${formatDate(closingDate)}`,
  ]
    .filter(Boolean)
    .map((sentence) => `${sentence}.`)
    .join(' ')
}
