import {
  keysOf,
  severityLabels,
  type Deal,
  type Finding,
  type FindingOutcome,
  type Severity,
} from '../records'
import { foldForSearch } from '../values'

const severities: readonly Severity[] = keysOf(severityLabels)

const NO_PAGE = Number.MAX_SAFE_INTEGER

/** Safety first, then in the order of the report. */
export function worstFirst(findings: readonly Finding[]): Finding[] {
  return [...findings].sort(
    (left, right) =>
      severities.indexOf(left.severity) - severities.indexOf(right.severity) ||
      (left.page ?? NO_PAGE) - (right.page ?? NO_PAGE) ||
      Date.parse(left.createdAt) - Date.parse(right.createdAt),
  )
}

export function findingsAmong(deal: Deal, ids: readonly string[]): Finding[] {
  const wanted = new Set(ids)
  return worstFirst(deal.findings.filter(({ id }) => wanted.has(id)))
}

/** Null lets every value through. */
export interface FindingFilter {
  severity: Severity | null
  outcome: FindingOutcome | null
  location: string | null
}

export const anyFinding: FindingFilter = { severity: null, outcome: null, location: null }

export function filterFindings(findings: readonly Finding[], filter: FindingFilter): Finding[] {
  return findings.filter((finding) =>
    keysOf(filter).every((field) => filter[field] === null || filter[field] === finding[field]),
  )
}

/** The locations that hold `typed`, the most recently used first. */
export function earlierLocations(findings: readonly Finding[], typed = ''): string[] {
  const wanted = foldForSearch(typed)
  const newestFirst = [...findings].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  )
  return [...new Set(newestFirst.flatMap(({ location }) => location ?? []))].filter((location) =>
    foldForSearch(location).includes(wanted),
  )
}
