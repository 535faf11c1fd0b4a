import { Component, type ReactNode } from 'react'

export interface RenderFault {
  error: unknown
  /** Renders the children afresh. */
  retry(): void
}

interface BoundaryProps {
  fallback(fault: RenderFault): ReactNode
  children: ReactNode
}

interface BoundaryState {
  caught: { error: unknown } | null
}

/** Keeps a render error to its own part of the app, so that the rest carries on. */
export class Boundary extends Component<BoundaryProps, BoundaryState> {
  override state: BoundaryState = { caught: null }

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { caught: { error } }
  }

  override render(): ReactNode {
    const { caught } = this.state
    if (!caught) return this.props.children
    return this.props.fallback({ ...caught, retry: () => this.setState({ caught: null }) })
  }
}
