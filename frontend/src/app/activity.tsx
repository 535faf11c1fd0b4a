export { WorkspaceActivityScreen as default } from '@/features/activity'
