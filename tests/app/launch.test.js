import { act, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import {
  launchApp,
  openPlanet,
  openTab,
  press,
  restartApp,
  rowNames,
  settle,
} from '../support/renderApp.js'

beforeEach(launchApp)

test('a later launch draws a screenful first, and the rest after its paint', async () => {
  const frames = []
  const paused = jest
    .spyOn(global, 'requestAnimationFrame')
    .mockImplementation((frame) => frames.push(frame))
  await restartApp()
  expect(screen.getByText('23 planets')).toBeOnTheScreen()
  expect(rowNames()).toHaveLength(10)
  expect(screen.getAllByRole('checkbox')).toHaveLength(4)
  expect(screen.queryAllByTestId('stars', { includeHiddenElements: true })).toEqual([])

  paused.mockRestore()
  act(() => frames.forEach((frame) => frame()))
  await settle()
  expect(rowNames().length).toBeGreaterThan(10)
  expect(screen.getAllByRole('checkbox').length).toBeGreaterThan(4)
  expect(screen.getAllByTestId('stars', { includeHiddenElements: true })).toHaveLength(2)
})

// On Android a gesture with no root above it is never recognised. The library's check skips Jest.
test('every gesture, on each screen that has one, is under a gesture root', async () => {
  const hasRoot = (node) =>
    node !== null && (node.type === GestureHandlerRootView || hasRoot(node.parent))
  const expectRoots = (least) => {
    const detectors = screen.UNSAFE_root.findAll((node) => node.type?.name === 'GestureDetector')
    expect(detectors.length).toBeGreaterThanOrEqual(least)
    expect(detectors.filter((detector) => !hasRoot(detector))).toHaveLength(0)
  }
  await openPlanet('K2-18 b')
  await press('Save planet')
  expectRoots(1)
  await press('Back')
  await openTab('Saved')
  expectRoots(1)
  await openTab('Explore')
  await openPlanet('K2-18 b')
  await press('Show the globe full screen')
  expectRoots(2)
})
