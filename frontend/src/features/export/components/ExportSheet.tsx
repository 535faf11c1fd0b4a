import { countOf, dealFileName, dealFrom } from '@deal-workspace/shared'
import { useState, type ReactElement } from 'react'
import { JobProgress, useJob } from '@/components/job'
import { Button, messageOf, Notice, Sheet, useThisSheet } from '@/components/ui'
import { closingPackageFile } from '@/features/printing'
import { useOpenWorkspace } from '@/features/workspace'
import { MISSING_LIST_PATH, shareZip, UnavailableFile, writeDealFile } from '@/services/archive'
import type { OutgoingFile } from '@/services/sharing'

const TITLE = 'Export deal file'

interface AttemptProps {
  transactionId: string
  allowsMissing: boolean
  retry(allowsMissing: boolean): void
}

function Attempt({ transactionId, allowsMissing, retry }: AttemptProps): ReactElement {
  const open = useOpenWorkspace()
  const { close } = useThisSheet()
  const { progress, end } = useJob(async (report) => {
    const deal = dealFrom(await open.store.read({ transactionIds: [transactionId] }))
    if (!deal) throw new Error('This deal has been deleted.')
    const name = dealFileName(deal)
    const closingPackage = (): Promise<OutgoingFile> => closingPackageFile(open, transactionId)
    const order = { deal, files: open.files, closingPackage, allowsMissing }
    return { name, deal, missing: await shareZip(name, (add) => writeDealFile(order, add, report)) }
  })

  if (!end) return <JobProgress title={TITLE} progress={progress} />
  if ('error' in end) {
    return (
      <Sheet
        title={TITLE}
        footer={
          <>
            <Button label="Try again" onPress={() => retry(false)} />
            {end.error instanceof UnavailableFile && (
              <Button
                label="Export without missing files"
                variant="text"
                onPress={() => retry(true)}
              />
            )}
          </>
        }
      >
        <Notice tone="bad" text={`Nothing was exported. ${messageOf(end.error)}`} />
      </Sheet>
    )
  }
  const { name, deal, missing } = end.result
  return (
    <Sheet title={TITLE} footer={<Button label="Done" onPress={close} />}>
      {missing.length > 0 ? (
        <Notice
          tone="warning"
          text={`"${name}" lacks ${countOf(missing.length, 'file')}, listed inside it in "${MISSING_LIST_PATH}".`}
        />
      ) : (
        <Notice
          tone="good"
          text={`"${name}" holds the Closing Package, ${countOf(deal.documents.length, 'document')} and ${countOf(deal.attachments.length, 'attachment')}.`}
        />
      )}
    </Sheet>
  )
}

export function ExportSheet({ transactionId }: { transactionId: string }): ReactElement {
  const [{ number, allowsMissing }, setAttempt] = useState({ number: 1, allowsMissing: false })
  return (
    <Attempt
      key={number}
      transactionId={transactionId}
      allowsMissing={allowsMissing}
      retry={(allows) => setAttempt({ number: number + 1, allowsMissing: allows })}
    />
  )
}
