import { act, screen } from 'expo-router/testing-library'
import { fill, openTab, setWindowWidth, startApp } from './support/app'
import { addProperty } from './support/deals'

test('unfolding adds the companion panel, and keeps the section and a half-typed form', async () => {
  await startApp()
  await addProperty()
  await openTab('Terms')
  await fill({ Price: '41' })
  expect(screen.queryAllByLabelText('Companion panel').length).toBe(0)

  act(() => setWindowWidth(673))
  await screen.findByLabelText('Companion panel')
  expect((await screen.findByLabelText('Price')).props.value).toBe('41')
})
