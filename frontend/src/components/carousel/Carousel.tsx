import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import PagerView from 'react-native-pager-view'
import type { CarouselProps } from './types'

export function Carousel({ index, onIndexChange, children }: CarouselProps): ReactElement {
  const pager = useRef<PagerView>(null)
  const shown = useRef(index)
  const { width } = useWindowDimensions()

  useEffect(() => {
    if (shown.current === index) return
    shown.current = index
    pager.current?.setPageWithoutAnimation(index)
  }, [index])

  return (
    <PagerView
      // A resize can send the native pager to its first page, so it is built again at this one.
      key={width}
      ref={pager}
      testID="carousel"
      style={styles.pager}
      initialPage={index}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent: { position } }) => {
        if (shown.current === position) return
        shown.current = position
        onIndexChange(position)
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false} style={styles.page}>
          {page}
        </View>
      ))}
    </PagerView>
  )
}

const styles = StyleSheet.create({ pager: { flex: 1 }, page: { width: '100%', height: '100%' } })
