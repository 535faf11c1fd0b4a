import type { Section } from '@deal-workspace/shared'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import FileText from 'lucide-react-native/icons/file-text'
import Handshake from 'lucide-react-native/icons/handshake'
import History from 'lucide-react-native/icons/history'
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Scale from 'lucide-react-native/icons/scale'
import SearchCheck from 'lucide-react-native/icons/search-check'
import Wrench from 'lucide-react-native/icons/wrench'
import type { IconShape } from '@/components/ui'
import type { Tone } from '@/theme'

export const sectionLooks: Record<Section, { icon: IconShape; tone: Tone }> = {
  overview: { icon: LayoutDashboard, tone: 'accent' },
  terms: { icon: Handshake, tone: 'violet' },
  deadlines: { icon: CalendarClock, tone: 'orange' },
  documents: { icon: FileText, tone: 'teal' },
  inspection: { icon: SearchCheck, tone: 'pink' },
  bids: { icon: Scale, tone: 'indigo' },
  repairs: { icon: Wrench, tone: 'lime' },
  checklist: { icon: ListChecks, tone: 'cyan' },
  activity: { icon: History, tone: 'secondary' },
}
