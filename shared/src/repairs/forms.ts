import { z } from 'zod'
import { repairSchema, type Repair } from '../records'
import { typedDate, typedText, type Country } from '../values'

const { shape } = repairSchema

export type RepairDetails = Pick<Repair, 'title' | 'scheduledDate' | 'payer' | 'notes'>

export interface TypedRepair extends Pick<Repair, 'payer'> {
  title: string
  scheduledDate: string
  notes: string
}

export function repairForm(country: Country): z.ZodType<RepairDetails, TypedRepair> {
  return z.object({
    title: typedText(shape.title, 'Say what is being repaired.'),
    scheduledDate: typedDate(shape.scheduledDate, country),
    payer: shape.payer,
    notes: typedText(shape.notes),
  })
}

export const newRepairForm = z.object({ findingIds: shape.findingIds })
