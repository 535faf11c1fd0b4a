import { termsKind, type AgreedTerms, type ValueWording, type Wording } from '../records'
import { termFields } from '../terms/form'
import { unclear, understood, type Country, type Parsed } from '../values'

export type TermName = keyof AgreedTerms
export type TermValue = NonNullable<AgreedTerms[TermName]>

/** Each term's name and wording are the ones that the trail uses. */
const wordings = termsKind.fields as Record<TermName, readonly [string, ValueWording<TermValue>]>

export function termLabel(term: TermName): string {
  return wordings[term][0]
}

export function wordTerm(term: TermName, value: TermValue, wording: Wording): string {
  return wordings[term][1](value, wording)
}

/** Reads one term exactly as the Terms form does, except that it cannot be left blank. */
export function readTerm(term: TermName, typed: string, country: Country): Parsed<TermValue> {
  if (typed.trim() === '')
    return unclear(term === 'financingType' ? 'Choose one.' : 'Fill this in.')
  const { data, error } = termFields(country)[term].safeParse(typed)
  return data == null ? unclear(error?.issues[0]?.message ?? 'Fill this in.') : understood(data)
}
