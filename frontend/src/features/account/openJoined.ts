import type { JoinedWorkspace } from '@deal-workspace/shared'
import { routes, startOverAt } from '@/components/navigation'
import { enterWorkspace, noteJoined, type DeviceUser } from '@/services/account'

export async function openJoined(
  user: DeviceUser,
  workspace: Pick<JoinedWorkspace, 'id' | 'name'>,
): Promise<void> {
  await enterWorkspace(user, workspace)
  startOverAt(routes.deals)
}

/** Opens the workspace that a call to create or join one answers with. */
export async function joinAndOpen(user: DeviceUser, call: Promise<JoinedWorkspace>): Promise<void> {
  const workspace = await call
  await noteJoined(user, workspace)
  await openJoined(user, workspace)
}
