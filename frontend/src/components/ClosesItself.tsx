import { useEffect } from 'react'
import { useThisSheet } from './ui'

/** Stands in for a sheet whose record has been deleted, and takes it off the stack. */
export function ClosesItself(): null {
  const { close } = useThisSheet()
  useEffect(close, [close])
  return null
}
