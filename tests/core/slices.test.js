import { runInSlices } from '../../utils/slices.js'

test('long work pauses every few milliseconds, and reports its progress', async () => {
  jest.useFakeTimers()
  function* work() {
    for (let step = 1; step <= 10; step++) {
      jest.advanceTimersByTime(3)
      yield step / 10
    }
    return 'result'
  }
  const progress = []
  const pause = jest.fn()
  expect(await runInSlices(work(), (share) => progress.push(share), pause)).toBe('result')
  expect(progress).toEqual([0.3, 0.6, 0.9])
  expect(pause).toHaveBeenCalledTimes(3)
})
