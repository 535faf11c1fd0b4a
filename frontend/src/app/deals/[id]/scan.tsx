export { ScanScreen as default } from '@/features/scans'
