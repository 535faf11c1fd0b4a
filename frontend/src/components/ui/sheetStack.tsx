import {
  createContext,
  use,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { Boundary, type RenderFault } from './Boundary'
import { Inert } from './Layout'

export interface Sheets {
  /** Shows an element that renders a `Sheet`, on top of any that are open. */
  open(sheet: ReactNode): void
  closeAll(): void
}

interface OpenSheet {
  isTop: boolean
  close(): void
}

const SheetsContext = createContext<Sheets | null>(null)
const OpenSheetContext = createContext<OpenSheet | null>(null)

/** Wraps each sheet opened from inside it, so that the sheet sees the same providers. */
export const SheetWrapper = createContext((sheet: ReactNode): ReactNode => sheet)

interface SheetHostProps {
  /** Takes the place of a sheet that fails to render. */
  fallback(fault: RenderFault): ReactNode
  children: ReactNode
}

/**
 * Sheets live here, above every screen, so that a half-typed form outlives a fold or a rotation.
 * They are plain views: iOS cannot present a file picker or a second sheet over a closing Modal.
 */
export function SheetHost({ fallback, children }: SheetHostProps): ReactElement {
  const [stack, setStack] = useState<{ id: number; sheet: ReactNode }[]>([])
  const nextId = useRef(0)
  const sheets = useMemo<Sheets>(
    () => ({
      open(sheet) {
        const id = nextId.current++
        Keyboard.dismiss()
        setStack((open) => [...open, { id, sheet }])
      },
      closeAll: () => setStack([]),
    }),
    [],
  )

  return (
    <SheetsContext value={sheets}>
      <Inert when={stack.length > 0} style={{ flex: 1 }}>
        {children}
      </Inert>
      {stack.map(({ id, sheet }, position) => {
        const isTop = position === stack.length - 1
        const close = (): void => setStack((open) => open.filter((entry) => entry.id !== id))
        return (
          <Inert key={id} when={!isTop} style={StyleSheet.absoluteFill}>
            <OpenSheetContext value={{ isTop, close }}>
              <Boundary fallback={fallback}>{sheet}</Boundary>
            </OpenSheetContext>
          </Inert>
        )
      })}
    </SheetsContext>
  )
}

export function useSheets(): Sheets {
  const sheets = use(SheetsContext)
  const wrap = use(SheetWrapper)
  if (!sheets) throw new Error('useSheets needs a SheetHost.')
  return useMemo(() => ({ ...sheets, open: (sheet) => sheets.open(wrap(sheet)) }), [sheets, wrap])
}

/** The sheet that this component is in. */
export function useThisSheet(): OpenSheet {
  const sheet = use(OpenSheetContext)
  if (!sheet) throw new Error('This component must be opened with useSheets().open.')
  return sheet
}
