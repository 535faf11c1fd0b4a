import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { DeviceSchedule, ScheduleState } from '@/services/reminders'

export const ScheduleContext = createContext<DeviceSchedule | null>(null)

export function useSchedule(): DeviceSchedule {
  const schedule = use(ScheduleContext)
  if (!schedule) throw new Error('useSchedule needs a RemindersProvider.')
  return schedule
}

export function useScheduleState<Key extends keyof ScheduleState>(key: Key): ScheduleState[Key] {
  return useStore(useSchedule().state, (state) => state[key])
}
