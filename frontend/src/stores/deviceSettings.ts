import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export type NavStyle = 'carousel' | 'side_buttons'
export type ThemeChoice = 'dark' | 'light' | 'system'

/** The user's own name and contact, as bid requests and the trail show them. */
export interface Profile {
  name: string | null
  email: string | null
  phone: string | null
}

export interface DeviceSettings {
  navStyle: NavStyle
  theme: ThemeChoice
  profile: Profile
}

export const useDeviceSettings = create<DeviceSettings>()(
  persist(
    (): DeviceSettings => ({
      navStyle: 'carousel',
      theme: 'dark',
      profile: { name: null, email: null, phone: null },
    }),
    {
      name: 'device-settings',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)
