import type {
  Account,
  InviteCodeRequest,
  IssuedInvite,
  JoinedWorkspace,
  MagicLinkRequest,
  MemberListing,
  NewInviteRequest,
  NewPasswordRequest,
  NewWorkspaceRequest,
  RedeemLinkRequest,
  RoleChangeRequest,
  SignedIn,
  SignInRequest,
  SignUpRequest,
  SyncTransport,
  WorkspaceListing,
} from '@deal-workspace/shared'
import type { AxiosInstance, AxiosResponse } from 'axios'
import { ApiError, httpClient, NOT_OUR_SERVER, type Bearer } from './http'

/** A hotel's login page, or any other site, answers 200 too. */
async function bodyOf<Body>(call: Promise<AxiosResponse<Body>>): Promise<Body> {
  const { data } = await call
  if (typeof data !== 'object' || data === null) throw new ApiError(NOT_OUR_SERVER, null)
  return data
}

/** The routes that need no sign-in. */
export class PublicApi {
  private readonly http: AxiosInstance

  constructor(server: string) {
    this.http = httpClient(server)
  }

  async signUp(request: SignUpRequest): Promise<void> {
    await this.http.post('/auth/signup', request)
  }

  signIn(request: SignInRequest): Promise<SignedIn> {
    return bodyOf(this.http.post('/auth/signin', request))
  }

  async sendLink(request: MagicLinkRequest): Promise<void> {
    const { status } = await this.http.post('/auth/magic-link', request)
    if (status !== 202) throw new ApiError(NOT_OUR_SERVER, null)
  }

  redeemLink(request: RedeemLinkRequest): Promise<SignedIn> {
    return bodyOf(this.http.post('/auth/redeem', request))
  }
}

/** One user's routes on one server. */
export class Api {
  readonly sync: SyncTransport = {
    push: (request) => bodyOf(this.http.post('/sync/push', request)),
    pull: (params) => bodyOf(this.http.get('/sync/pull', { params })),
  }

  /** Adds the user's token to each call. */
  readonly http: AxiosInstance

  constructor(
    readonly server: string,
    private readonly bearer: Bearer,
  ) {
    this.http = httpClient(server, bearer)
  }

  /** For transfers that the system makes, outside `http`. */
  authorization(): string {
    return this.bearer.authorization()
  }

  refresh(): Promise<SignedIn> {
    return bodyOf(this.http.post('/auth/refresh', {}))
  }

  async signOut(): Promise<void> {
    await this.http.post('/auth/signout', {})
  }

  setPassword(request: NewPasswordRequest): Promise<Account> {
    return bodyOf(this.http.post('/auth/password', request))
  }

  listWorkspaces(): Promise<WorkspaceListing> {
    return bodyOf(this.http.get('/workspaces'))
  }

  createWorkspace(request: NewWorkspaceRequest): Promise<JoinedWorkspace> {
    return bodyOf(this.http.post('/workspaces', request))
  }

  acceptCode(request: InviteCodeRequest): Promise<JoinedWorkspace> {
    return bodyOf(this.http.post('/invites/accept', request))
  }

  acceptInvite(inviteId: string): Promise<JoinedWorkspace> {
    return bodyOf(this.http.post(`/invites/${inviteId}/accept`, {}))
  }

  listMembers(workspaceId: string): Promise<MemberListing> {
    return bodyOf(this.http.get(`/workspaces/${workspaceId}/members`))
  }

  invite(workspaceId: string, request: NewInviteRequest): Promise<IssuedInvite> {
    return bodyOf(this.http.post(`/workspaces/${workspaceId}/invites`, request))
  }

  async withdrawInvite(workspaceId: string, inviteId: string): Promise<void> {
    await this.http.delete(`/workspaces/${workspaceId}/invites/${inviteId}`)
  }

  async changeRole(workspaceId: string, userId: string, request: RoleChangeRequest): Promise<void> {
    await this.http.patch(`/workspaces/${workspaceId}/members/${userId}`, request)
  }

  async removeMember(workspaceId: string, userId: string): Promise<void> {
    await this.http.delete(`/workspaces/${workspaceId}/members/${userId}`)
  }
}

/** What ties a shared workspace on this device to its server. */
export interface WorkspaceLink {
  api: Api
  workspaceId: string
  userId: string
}
