import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'

import { DEPENDENCIES, LINKED_BY_EXPO } from './reviewed.js'

const autolink = (...command) =>
  JSON.parse(
    execFileSync(process.execPath, ['node_modules/expo/bin/autolinking', ...command, '--json'])
  )

test('every runtime dependency has been reviewed', () => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'))
  expect(Object.keys(dependencies)).toEqual(DEPENDENCIES)
})

test.each(['android', 'ios'])('no other native module is linked into the %s app', (platform) => {
  const linked = [
    ...autolink('resolve', '--platform', platform).modules.map(({ packageName }) => packageName),
    ...Object.keys(autolink('react-native-config', '--platform', platform).dependencies),
  ]
  expect(linked).toContain('expo-gl')
  expect(linked.filter((name) => ![...DEPENDENCIES, ...LINKED_BY_EXPO].includes(name))).toEqual([])
})
