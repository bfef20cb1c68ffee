import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { QUERY } from '../../catalogue/archive/query.js'
import { DOCUMENTED_KEY } from '../privacy/reviewed.js'
import { expect, test, WEB_BUILD } from './support/fixtures.js'
import { tour } from './support/tour.js'

test('a tour of the app asks only for its own files and the catalogue', async ({
  app,
  page,
  context,
  archive,
}) => {
  const asked = []
  context.on('request', (request) => asked.push(`${request.method()} ${request.url()}`))
  page.on('websocket', (socket) => asked.push(`SOCKET ${socket.url()}`))
  const downloadsBy = {}
  await tour({ app, page, archive }, (stop) => (downloadsBy[stop] = archive.requests.length))
  await page.reload()
  await expect(app.count).toBeVisible()
  await page.evaluate(() => {
    for (const name of ['focus', 'online', 'visibilitychange']) dispatchEvent(new Event(name))
  })
  await app.openPlanet('K2-18 b')

  expect(downloadsBy).toMatchObject({ 'failed first launch': 1, Explore: 2, Undo: 2, About: 3 })
  expect(archive.requests).toHaveLength(3)
  for (const { url, headers } of archive.requests) {
    const parameters = Object.fromEntries(new URL(url, app.origin).searchParams)
    expect(parameters).toEqual({ query: QUERY, format: 'json' })
    expect(headers).toEqual(archive.requests[0].headers)
    expect(Object.keys(headers).filter((name) => /cookie|auth|^x-/.test(name))).toEqual([])
  }

  const paths = asked.map((request) => request.replace(`GET ${app.origin}/`, ''))
  const isOwnFile = (path) => existsSync(join(WEB_BUILD, decodeURIComponent(path)))
  expect(paths.filter((path) => !isOwnFile(path))).toEqual(
    archive.requests.map(({ url }) => url.slice(1))
  )

  const stored = await app.storage()
  for (const key of Object.keys(stored)) expect(key).toMatch(DOCUMENTED_KEY)
  expect(JSON.stringify(stored)).not.toContain('private search')
  expect(await context.cookies()).toEqual([])
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0)
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([])
})
