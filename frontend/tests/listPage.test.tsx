import { act, render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { ListPage } from '@/components/ui'

const list = (names: string[]) => (
  <ListPage data={names} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />
)

test("a row's size that arrives after the list has shrunk is ignored", () => {
  render(list(['Addendum', 'Contract', 'Report']))
  let cell = screen.getByText('Report')
  while (!cell.props.onLayout) cell = cell.parent!
  const { onLayout } = cell.props

  screen.rerender(list(['Report']))
  act(() => void onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } }))
  expect(screen.getAllByText(/./)).toHaveLength(1)
})
