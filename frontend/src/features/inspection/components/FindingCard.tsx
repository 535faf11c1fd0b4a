import {
  chainOf,
  findingOutcomeLabels,
  formatMoney,
  type Country,
  type Finding,
} from '@deal-workspace/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import {
  Button,
  Checkbox,
  Icon,
  Inline,
  Row,
  RowCard,
  Tappable,
  Text,
  useSheets,
} from '@/components/ui'
import { sectionLooks, useDeal, useDealLinks } from '@/features/current-deal'
import { SeverityChip } from '@/features/findings'
import { PendingSync } from '@/features/sync'
import { size, space } from '@/theme'
import { chainTones } from '../chainTones'
import type { Selection } from '../hooks/useSelection'
import { FindingSheet } from './FindingSheet'

function outcomeInWords({ outcome, creditCents }: Finding, country: Country): string {
  const label = findingOutcomeLabels[outcome]
  return creditCents ? `${label} ${formatMoney(creditCents, country)}` : label
}

interface FindingCardProps {
  finding: Finding
  selection: Selection
}

export function FindingCard({ finding, selection }: FindingCardProps): ReactElement {
  const deal = useDeal()
  const sheets = useSheets()
  const { openDocument, openRecord } = useDealLinks()
  const { id, title, page } = finding
  const source = deal.documents.find((document) => document.id === finding.documentId)
  const link = chainOf(deal, id).at(-1)
  const linkSaysOutcome = link && !selection.isOn && finding.outcome === 'repair_requested'
  const toggle = (): void => selection.toggle(id)

  return (
    <RowCard>
      <Row
        title={title}
        onPress={selection.isOn ? toggle : () => sheets.open(<FindingSheet findingId={id} />)}
        before={
          selection.isOn ? (
            <Checkbox label={`Select ${title}`} checked={selection.ids.has(id)} onChange={toggle} />
          ) : undefined
        }
        after={
          source && (
            <Button
              compact
              variant="text"
              icon={sectionLooks.documents.icon}
              label={page ? `p. ${page}` : 'Source'}
              spokenLabel={page ? `Open page ${page} of ${source.title}` : `Open ${source.title}`}
              onPress={() => openDocument(source.id, page ?? undefined)}
            />
          )
        }
      >
        <Inline wrap style={styles.facts}>
          <SeverityChip severity={finding.severity} />
          <Text variant="small">
            {[finding.location, !linkSaysOutcome && outcomeInWords(finding, deal.workspace.country)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <PendingSync id={id} />
        </Inline>
      </Row>
      {link && !selection.isOn && (
        <Tappable
          aria-label={`${link.standing}: ${title}`}
          onPress={() => openRecord(link.section, link.recordId)}
          style={styles.link}
        >
          <Icon
            shape={sectionLooks[link.section].icon}
            tone={chainTones[link.state]}
            size={size.smallIcon}
          />
          <Text variant="smallStrong" tone={chainTones[link.state]} style={styles.standing}>
            {link.standing}
          </Text>
          <Icon shape={ChevronRight} size={size.smallIcon} />
        </Tappable>
      )}
    </RowCard>
  )
}

const styles = StyleSheet.create({
  facts: { marginTop: space.xs, rowGap: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
  },
  standing: { flexGrow: 1 },
})
