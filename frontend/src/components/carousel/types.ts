import type { ReactElement } from 'react'

export interface CarouselProps {
  index: number
  onIndexChange(index: number): void
  children: ReactElement[]
}
