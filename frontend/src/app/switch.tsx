export { WorkspacePickerScreen as default } from '@/features/account'
