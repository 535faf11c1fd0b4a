export { DueSoonScreen as default } from '@/features/due-soon'
