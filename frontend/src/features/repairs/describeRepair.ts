export { whoRepairs, workDays } from '@deal-workspace/shared'
