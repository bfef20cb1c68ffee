import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'

import { useCatalogue } from '../../state/catalogue.js'
import { useDownload } from '../../state/useDownload.js'
import { archive, settle } from '../support/renderApp.js'

/** Two users of the hook, as Explore and About are, after a first download. */
async function twoUsers() {
  useCatalogue.setState(useCatalogue.getInitialState(), true)
  const client = new QueryClient()
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />
  const users = [0, 1].map(() => renderHook(useDownload, { wrapper }).result)
  await start(users[0])
  return users
}

/** Gives a mock that is called when the promise of `start` is fulfilled. */
async function start(user) {
  const onEnd = jest.fn()
  act(() => void user.current.start().then(onEnd))
  await settle()
  return onEnd
}

test.each([
  ['ready', false],
  ['error', true],
])('a second start joins the first, and both end when the status is %s', async (status, fails) => {
  const users = await twoUsers()
  archive.isOffline = fails
  const release = archive.hold()
  const ends = [await start(users[0]), await start(users[1])]
  expect(users.map((user) => user.current.status)).toEqual(['refreshing', 'refreshing'])
  for (const onEnd of ends) expect(onEnd).not.toHaveBeenCalled()

  release()
  await settle()
  expect(users.map((user) => user.current.status)).toEqual([status, status])
  for (const onEnd of ends) expect(onEnd).toHaveBeenCalledTimes(1)
  expect(archive.requests).toHaveLength(2)
})

test('two starts in the same instant make one request', async () => {
  const users = await twoUsers()
  act(() => users.forEach((user) => user.current.start()))
  await settle()
  expect(archive.requests).toHaveLength(2)
})

test('a failure is kept while the next refresh runs, and until one succeeds', async () => {
  const [one, other] = await twoUsers()
  archive.failure = 'cutOff'
  await start(one)
  archive.failure = null
  const release = archive.hold()
  await start(one)
  expect(other.current).toMatchObject({ status: 'refreshing', lastError: { reason: 'cutOff' } })
  release()
  await settle()
  expect(other.current).toMatchObject({ status: 'ready', lastError: null })
})
