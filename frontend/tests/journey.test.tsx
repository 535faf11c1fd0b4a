import { restartApp, see, startApp, openTab } from './support/app'
import { addProperty } from './support/deals'

test('a deal is still there after a restart', async () => {
  await startApp({ now: '2025-03-03T18:00:00Z' })
  await addProperty('12 Alder Lane')
  await openTab('Activity')

  restartApp()
  await see('12 Alder Lane')
})
