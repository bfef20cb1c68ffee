import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { SAMPLE_ROWS } from '../../scripts/standIn/samplePlanets.js'
import { downloadCatalogue } from '../../state/catalogue.js'
import { createPhoneContext } from '../support/glPhone.js'
import { archive, launchApp, openPlanet, pass, press } from '../support/renderApp.js'

const mockThree = { isEvaluated: false }
jest.mock('three', () => {
  mockThree.isEvaluated = true
  return jest.requireActual('three')
})

const NAME = 'Kepler-1513 c'
const FRAME_MS = 16
const LAYOUT = { nativeEvent: { layout: { width: 390, height: 321 } } }

const glView = () => screen.getByTestId('globe').findByType('GLView')

function giveContext(options) {
  const phone = createPhoneContext(options)
  act(() => glView().props.onContextCreate(phone.gl))
  return phone
}

function showGlobe(options) {
  fireEvent(screen.getByTestId('globe-area'), 'layout', LAYOUT)
  return giveContext(options)
}

async function openGlobe(options) {
  await launchApp()
  await openPlanet(NAME)
  const phone = showGlobe(options)
  await pass(100)
  return phone
}

/** Lets the screen refresh once, and counts the frames that a context was given. */
async function framesPerTick(phone) {
  const before = phone.frames()
  await pass(FRAME_MS)
  return phone.frames() - before
}

function setAppState(state) {
  AppState.currentState = state
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change')
  act(() => listeners.forEach(([, listener]) => listener(state)))
}

beforeEach(() => {
  global.requestAnimationFrame = (draw) => setTimeout(() => draw(jest.now()), FRAME_MS)
  global.cancelAnimationFrame = (request) => clearTimeout(request)
})

test('the page is readable before three is evaluated, and the globe follows', async () => {
  await launchApp()
  await openPlanet(NAME)
  const phone = showGlobe()
  expect(screen.getByTestId('habitability-card')).toBeOnTheScreen()
  expect(screen.getByText('About 11× Earth’s width · Illustration')).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: /Kepler-1513 c as a gas giant/ })).toBeBusy()
  expect(mockThree.isEvaluated).toBe(false)

  await pass(2000)
  expect(mockThree.isEvaluated).toBe(true)
  expect(screen.getByTestId('globe')).not.toBeBusy()
  expect(await framesPerTick(phone)).toBe(1)
})

test('a recreated context takes over the one render loop', async () => {
  const first = await openGlobe()
  first.destroy()
  const second = giveContext()

  expect(await framesPerTick(first)).toBe(0)
  expect(await framesPerTick(second)).toBe(1)
})

test('nothing is drawn in the background, under another screen, or after closing', async () => {
  const phone = await openGlobe()
  setAppState('background')
  expect(await framesPerTick(phone)).toBe(0)
  setAppState('active')
  expect(await framesPerTick(phone)).toBe(1)

  await press('Show the globe full screen')
  expect(await framesPerTick(phone)).toBe(0)
  await press('Close')
  expect(await framesPerTick(phone)).toBe(1)

  await press('Back')
  expect(await framesPerTick(phone)).toBe(0)
})

test('a context that comes while the app is inactive is left alone until it returns', async () => {
  await launchApp()
  await openPlanet(NAME)
  setAppState('inactive')
  const phone = showGlobe()
  await pass(100)
  expect(phone.calls).toEqual([])

  setAppState('active')
  expect(await framesPerTick(phone)).toBe(1)
})

test('without WebGL2 a flat disc stands in, and the context is never used', async () => {
  const phone = await openGlobe({ supportsWebGL2: false })
  expect(screen.getByTestId('flat-globe')).toBeOnTheScreen()
  expect(screen.getByTestId('habitability-card')).toBeOnTheScreen()
  expect(phone.calls).toEqual([])
})

test('a refused shader brings the disc, and a working context brings the globe back', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {})
  await openGlobe({ canLink: false })
  expect(screen.getByTestId('flat-globe')).toBeOnTheScreen()
  expect(warn).toHaveBeenCalledTimes(1)
  warn.mockRestore()

  expect(await framesPerTick(giveContext())).toBe(1)
  expect(screen.queryByTestId('flat-globe')).toBeNull()
})

test('a refresh keeps the globe, unless it changes the planet’s look', async () => {
  async function refresh() {
    act(() => void downloadCatalogue())
    await pass(500)
  }
  const phone = await openGlobe()
  await refresh()
  expect(await framesPerTick(phone)).toBe(1)

  archive.rows = SAMPLE_ROWS.map((row) => (row.pl_name === NAME ? { ...row, pl_rade: 4 } : row))
  await refresh()
  expect(screen.getByText('Ice giant')).toBeOnTheScreen()
  expect(await framesPerTick(phone)).toBe(0)
  expect(await framesPerTick(giveContext())).toBe(1)
})

test('in full screen the buttons zoom to each limit, and reset', async () => {
  await openGlobe()
  await press('Show the globe full screen')
  const phone = showGlobe()
  await pass(100)
  const [defaultPixelSize] = phone.uniform('pixelSize')

  async function zoomAfter(name, times) {
    for (let i = 0; i < times; i++) await press(name)
    await pass(2000)
    return defaultPixelSize / phone.uniform('pixelSize')[0]
  }
  expect(await zoomAfter('Zoom in', 3)).toBeCloseTo(2)
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled()
  expect(await zoomAfter('Zoom out', 4)).toBeCloseTo(0.8)
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled()
  expect(await zoomAfter('Reset view', 1)).toBeCloseTo(1)
})
