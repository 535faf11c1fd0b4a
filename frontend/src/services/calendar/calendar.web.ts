import { calendarFileOf } from '@deal-workspace/shared'
import { shareFile } from '../sharing'
import type { CalendarPort } from './types'

export const calendar: CalendarPort = {
  kind: 'file',
  download(deadlines) {
    const subject = deadlines.length === 1 ? deadlines[0]?.title : 'Deadlines'
    return shareFile({
      bytes: new TextEncoder().encode(calendarFileOf(deadlines, new Date().toISOString())),
      name: `${subject} - ${deadlines[0]?.address}.ics`,
      mimeType: 'text/calendar',
    })
  },
}
