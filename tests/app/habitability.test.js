import { fireEvent, screen, within } from '@testing-library/react-native'

import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'
import { archive, launchApp, openPlanet, press, settle } from '../support/renderApp.js'

async function openCard(name) {
  await launchApp()
  await openPlanet(name)
  return within(screen.getByTestId('habitability-card'))
}

const barValues = (card) =>
  card.queryAllByRole('progressbar').map((bar) => bar.props['aria-valuenow'])

async function tap(testID) {
  fireEvent.press(screen.getByTestId(testID, { includeHiddenElements: true }))
  await settle()
}

test('the card gives the total, its parts, what costs most, the zone, insights and four bars', async () => {
  const card = await openCard('TRAPPIST-1 e')

  expect(card.getByLabelText('Habitability score 93 out of 100: Likely temperate')).toBeTruthy()
  for (const name of ['In the zone, 100%', 'A surface, 100%', 'The setting, 93%']) {
    expect(card.getByRole('button', { name })).toBeTruthy()
  }
  expect(card.getByTestId('score-cost')).toHaveTextContent(/^What costs most: flares/)
  expect(card.getByRole('button', { name: 'Habitable zone: Well inside' })).toBeTruthy()
  expect(card.getAllByText(/^Red light warms/)).toHaveLength(1)
  expect(card.getAllByTestId('insight')).toHaveLength(4)
  expect(barValues(card)).toEqual([100, 100, 100, 40])
  expect(card.queryByText('Rests on estimates')).toBeNull()
  expect(screen.getByTestId('key-facts')).toHaveTextContent(/^40\.5 light-years away/)
})

test('the card says which estimates a score rests on', async () => {
  const card = await openCard('GJ 667 C c')

  expect(card.getByText('Rests on estimates')).toBeTruthy()
  expect(card.getByTestId('score-footnote')).toHaveTextContent(/starlight.*radius.*minimum/)
})

test('a high total outside the top class is explained', async () => {
  const card = await openCard('Kepler-22 b')

  expect(card.getByText('Marginal')).toBeTruthy()
  expect(card.getByText(/would also need 50% for “Earth-like size”/)).toBeTruthy()
})

test('a planet that scores 0 leads with what it is, and a giant stands beside Jupiter', async () => {
  await openCard('HD 209458 b')

  expect(screen.getByTestId('habitability-card')).toHaveTextContent(/^This is a hot Jupiter/)
  expect(screen.getByRole('heading', { name: 'Beside Jupiter' })).toBeTruthy()
})

test('a planet’s proper name is shown', async () => {
  await openCard('55 Cnc e')

  expect(screen.getByText('Officially named Janssen')).toBeTruthy()
})

test('with insufficient data there is no total, and an unknown factor has no bar', async () => {
  const card = await openCard('KIC 10001893 b')

  expect(card.getByText('Insufficient data')).toBeTruthy()
  expect(card.queryByTestId('habitability-total')).toBeNull()
  expect(card.queryByTestId('part-zone')).toBeNull()
  expect(card.getAllByText('Unknown')).toHaveLength(3)
  expect(barValues(card)).toEqual([0])
  expect(card.queryByTestId('zone-strip')).toBeNull()
})

test.each([
  ['part-surface', /ground or sea.*It is small enough/],
  ['factor-atmosphere', /gravity could keep air/],
  ['comparison-temperature', /starlight alone/],
  ['property-eccentricity', /How stretched its orbit is/],
  ['property-discoveryMethod', /The star dims a little/],
])('tapping %s explains it, and tapping again puts that away', async (testID, sentence) => {
  await openCard('TRAPPIST-1 e')

  await tap(testID)
  expect(screen.getByTestId('meaning')).toHaveTextContent(sentence)
  expect(screen.getByTestId(testID)).toBeExpanded()
  await tap(testID)
  expect(screen.queryByTestId('meaning')).toBeNull()
})

describe('siblings', () => {
  const title = (name) => screen.queryByRole('heading', { name })

  test('a chip or a mark swaps the page, and Back returns to the list', async () => {
    await openCard('TRAPPIST-1 e')

    await press(/^TRAPPIST-1 b, /, 'radio')
    expect(title('TRAPPIST-1 b')).toBeTruthy()
    expect(screen.getByRole('radio', { name: /^TRAPPIST-1 b, / })).toBeChecked()
    await tap('zone-target-TRAPPIST-1 h')
    expect(title('TRAPPIST-1 h')).toBeTruthy()
    expect(screen.getAllByTestId('planet-page', { includeHiddenElements: true })).toHaveLength(1)

    await press('Back')
    expect(screen.queryByTestId('planet-page')).toBeNull()
  })

  test('are listed by name where there is no strip', async () => {
    const pulsarPlanet = (pl_name) => ({ pl_name, hostname: 'PSR 1', pl_bmasse: 4 })
    archive.rows = [...SAMPLE_ROWS, pulsarPlanet('PSR 1 b'), pulsarPlanet('PSR 1 c')]
    const card = await openCard('PSR 1 b')

    expect(card.queryByTestId('zone-strip')).toBeNull()
    fireEvent.press(card.getByText('PSR 1 c'))
    await settle()
    expect(title('PSR 1 c')).toBeTruthy()
  })
})
