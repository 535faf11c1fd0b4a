import { waitFor } from 'expo-router/testing-library'
import { Linking } from 'react-native'
import { fill, openTab, see, startApp, tap } from './support/app'

test('a card calls, texts and emails, and says so where the device cannot', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await startApp()
  await openTab('People')
  await tap('Add person')
  await fill({ Name: 'Dana Ruiz', Email: 'dana@example.com', Phone: '(512) 555-0100 ext. 12' })
  await tap('Save person')

  await tap(/555-0100/)
  await tap('Text Dana Ruiz')
  await tap(/dana@example.com/)
  await waitFor(() =>
    expect(openURL.mock.calls).toEqual([
      ['tel:5125550100,12'],
      ['sms:5125550100'],
      ['mailto:dana@example.com'],
    ]),
  )

  openURL.mockRejectedValue(new Error('Unable to open URL'))
  await tap('Text Dana Ruiz')
  await see('No app on this device can do that.')
})
