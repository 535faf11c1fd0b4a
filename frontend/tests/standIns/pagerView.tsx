import { Children, Component, type ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

interface Props extends ViewProps {
  initialPage?: number
  onPageSelected?(event: { nativeEvent: { position: number } }): void
}

/** Only the selected page can be seen. Swipe with `fireEvent(pager, 'swipe', position)`. */
class MockPagerView extends Component<Props> {
  override state = { position: this.props.initialPage ?? 0 }

  setPage = (position: number) => {
    this.setState({ position })
    this.props.onPageSelected?.({ nativeEvent: { position } })
  }

  setPageWithoutAnimation = this.setPage

  override render() {
    return (
      <View testID={this.props.testID} {...{ onSwipe: this.setPage }}>
        {Children.map(this.props.children as ReactElement<ViewProps>[], (page, position) => {
          const collapses = Boolean(StyleSheet.flatten(page.props.style)?.flex)
          const isShown = position === this.state.position && !collapses
          return <View style={{ display: isShown ? 'flex' : 'none' }}>{page}</View>
        })}
      </View>
    )
  }
}

jest.mock('react-native-pager-view', () => ({ __esModule: true, default: MockPagerView }))
