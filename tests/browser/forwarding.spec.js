import { QUERY } from '../../catalogue/archive/query.js'
import forwardArchive from '../../scripts/forwardArchive.cjs'
import { serve } from '../../scripts/standIn/server.js'
import { expect, test, WEB_BUILD } from './support/fixtures.js'

test('the development server forwards the request, and no cookie', async ({ page, archive }) => {
  const upstream = await serve(archive)
  const forwarder = { handle: forwardArchive(`${upstream.origin}/TAP/sync`) }
  const server = await serve(forwarder, { webBuild: WEB_BUILD })
  await page.context().addCookies([{ name: 'other', value: 'app', url: server.origin }])

  archive.failure = 'drop'
  await page.goto(server.origin)
  await expect(page.getByText('The archive could not be reached.')).toBeVisible()
  archive.failure = null
  await page.getByRole('button', { name: 'Retry' }).tap()
  await expect(page.getByText('23 planets')).toBeVisible()

  const { url, headers } = archive.requests.at(-1)
  expect(new URL(url, server.origin).searchParams.get('query')).toBe(QUERY)
  expect(headers).not.toHaveProperty('cookie')
  server.close()
  upstream.close()
})
