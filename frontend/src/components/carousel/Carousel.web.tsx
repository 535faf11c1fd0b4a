import { useLayoutEffect, useRef, type CSSProperties, type ReactElement, type UIEvent } from 'react'
import type { CarouselProps } from './types'

const trackStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  overscrollBehaviorX: 'contain',
}
const pageStyle: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: '0 0 100%',
  minWidth: 0,
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
  contain: 'strict',
}

export function Carousel({ index, onIndexChange, children }: CarouselProps): ReactElement {
  const track = useRef<HTMLDivElement>(null)
  const alignedWidth = useRef(0)

  // The observer also fires at once, before the next paint, which is what shows a new index.
  useLayoutEffect(() => {
    const element = track.current
    if (!element) return undefined
    const observer = new ResizeObserver(() => {
      alignedWidth.current = element.clientWidth
      element.scrollLeft = index * element.getBoundingClientRect().width
    })
    alignedWidth.current = 0
    observer.observe(element)
    return () => observer.disconnect()
  }, [index])

  function follow({ currentTarget: element }: UIEvent<HTMLDivElement>): void {
    if (element.clientWidth === 0 || element.clientWidth !== alignedWidth.current) return
    const position = element.scrollLeft / element.getBoundingClientRect().width
    const nearest = Math.round(position)
    if (nearest !== index && Math.abs(position - nearest) < 0.01) onIndexChange(nearest)
  }

  return (
    <div ref={track} data-testid="carousel" style={trackStyle} onScroll={follow}>
      {children.map((page) => (
        <div key={page.key} style={pageStyle}>
          {page}
        </div>
      ))}
    </div>
  )
}
