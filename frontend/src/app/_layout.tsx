export { AppRoot as default, RenderErrorScreen as ErrorBoundary } from '@/features/shell'
