declare const setDeviceZone: (zone: string | undefined) => void

/** The clock runs on from here. */
export const setClock = (now: string | number) => jest.setSystemTime(new Date(now))

export const moveDeviceTo = (zone: string | undefined) => setDeviceZone(zone)
