import { screen, within } from '@testing-library/react-native'

import { launchApp, openPlanet } from '../support/renderApp.js'

async function openCard(name) {
  await launchApp()
  await openPlanet(name)
  return within(screen.getByTestId('habitability-card'))
}

const barValues = (card) =>
  card.queryAllByRole('progressbar').map((bar) => bar.props['aria-valuenow'])

test('the card gives the total, the class, four bars with their values, insights and the zone', async () => {
  const card = await openCard('TRAPPIST-1 e')

  expect(card.getByLabelText(/^Habitability score 9\d out of 100: Likely temperate$/)).toBeTruthy()
  expect(barValues(card)).toEqual([100, 100, 100, 40])
  for (const reading of [
    '65% of Earth’s light',
    '92% of Earth’s width',
    '87% of Earth’s escape speed',
    '2,566 K, more than 500 million years old',
  ]) {
    expect(card.getByText(reading)).toBeTruthy()
  }
  expect(card.getAllByTestId('insight')).toHaveLength(4)
  expect(card.getByLabelText('Habitable zone chart. In the zone.')).toBeTruthy()
  expect(card.queryByText(/rests on estimates/i)).toBeNull()
})

test('the card says which estimates a score rests on', async () => {
  const card = await openCard('GJ 667 C c')

  expect(card.getByLabelText(/Likely temperate\. Rests on estimates$/)).toBeTruthy()
  expect(card.getByText('An estimated 88% of Earth’s light')).toBeTruthy()
  expect(card.getByTestId('estimate-note')).toHaveTextContent(/starlight.*radius.*minimum/)
})

test('a high total outside the top class is explained', async () => {
  const card = await openCard('Kepler-22 b')

  expect(card.getByText('Marginal')).toBeTruthy()
  expect(card.getByText(/^“Likely temperate” also needs 50 or more/)).toBeTruthy()
})

test('with insufficient data there is no total, and an unknown factor has no bar', async () => {
  const card = await openCard('KIC 10001893 b')

  expect(card.getByText('Insufficient data')).toBeTruthy()
  expect(card.queryByTestId('habitability-total')).toBeNull()
  expect(card.getAllByText('Unknown')).toHaveLength(3)
  expect(barValues(card)).toEqual([0])
  expect(card.queryByTestId('zone-strip')).toBeNull()
})
