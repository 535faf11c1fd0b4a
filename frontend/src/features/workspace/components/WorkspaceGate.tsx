import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { FormCountry } from '@/components/form'
import { Loaded, Screen } from '@/components/ui'
import { LOCAL_WORKSPACE_KEY, openWorkspace, type OpenWorkspace } from '@/services/openWorkspace'
import { useDeviceSettings } from '@/stores/deviceSettings'
import { refreshReads, useRead } from '../hooks/useRead'
import { localActor, OpenWorkspaceContext, WorkspaceRecordsContext } from '../hooks/useWorkspace'

interface WorkspaceGateProps {
  /** Shown until the workspace has been set up. */
  onboarding: ReactNode
  children: ReactNode
}

function Waiting({ query }: Pick<Parameters<typeof Loaded>[0], 'query'>): ReactElement {
  return (
    <Screen>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  )
}

function RecordsGate({ onboarding, children }: WorkspaceGateProps): ReactNode {
  const query = useRead({ key: ['workspace'], reads: ['workspace', 'holidayOverride'] }, (store) =>
    store.read({}),
  )
  const { data } = query
  const records = useMemo(
    () =>
      data?.workspace[0] && {
        workspace: data.workspace[0],
        holidayOverrides: data.holidayOverride,
      },
    [data],
  )
  if (!data) return <Waiting query={query} />
  if (!records) return onboarding
  return (
    <WorkspaceRecordsContext value={records}>
      <FormCountry value={records.workspace.country}>{children}</FormCountry>
    </WorkspaceRecordsContext>
  )
}

/** Opens the workspace, and shows the app once it is ready. */
export function WorkspaceGate(props: WorkspaceGateProps): ReactElement {
  const client = useQueryClient()

  async function open(): Promise<OpenWorkspace> {
    const opened = await openWorkspace(LOCAL_WORKSPACE_KEY, () =>
      localActor(useDeviceSettings.getState().profile.name),
    )
    opened.store.onChange((touches) => refreshReads(client, opened.key, touches))
    void opened.files.sweep()
    return opened
  }

  const query = useQuery({
    queryKey: ['open', LOCAL_WORKSPACE_KEY],
    queryFn: open,
    gcTime: Infinity,
    structuralSharing: false,
  })
  if (!query.data) return <Waiting query={query} />
  return (
    <OpenWorkspaceContext value={query.data}>
      <RecordsGate {...props} />
    </OpenWorkspaceContext>
  )
}
