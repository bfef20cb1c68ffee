import { expect } from '@playwright/test'

import { readPicture } from './globePixels.js'

/** Runs in the page before the app, and counts contexts, draws, frame requests and React commits. */
function installWatch() {
  const contexts = []
  const requests = new Set()
  const counts = { draws: 0, commits: 0 }
  const { requestAnimationFrame: request, cancelAnimationFrame: cancel } = window

  const { getContext } = HTMLCanvasElement.prototype
  HTMLCanvasElement.prototype.getContext = function (...args) {
    const gl = getContext.apply(this, args)
    const isNew = gl?.isContextLost && !contexts.some((known) => known.deref() === gl)
    if (isNew) contexts.push(new WeakRef(gl))
    return gl
  }
  for (const name of ['drawArrays', 'drawElements']) {
    const draw = WebGL2RenderingContext.prototype[name]
    WebGL2RenderingContext.prototype[name] = function (...args) {
      counts.draws++
      draw.apply(this, args)
    }
  }
  window.requestAnimationFrame = (callback) => {
    const id = request((time) => {
      requests.delete(id)
      callback(time)
    })
    requests.add(id)
    return id
  }
  window.cancelAnimationFrame = (id) => {
    requests.delete(id)
    cancel(id)
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => counts.commits++,
  }

  const nextFrame = () => new Promise(request)
  window.globeWatch = {
    totals: () => ({
      ...counts,
      contexts: contexts.length,
      liveContexts: contexts.filter((gl) => gl.deref()?.isContextLost() === false).length,
      keptContexts: contexts.filter((gl) => gl.deref()).length,
      requests: requests.size,
    }),
    async during(frames) {
      await nextFrame()
      const start = { ...counts }
      for (let i = 0; i < frames; i++) await nextFrame()
      return { draws: counts.draws - start.draws, commits: counts.commits - start.commits }
    },
  }
}

/** The globe in front, and what the page does for it. Call it before the app is launched. */
export async function watchGlobe(page) {
  await page.addInitScript(installWatch)
  const view = page.getByTestId('globe').filter({ visible: true })
  const globe = {
    view,
    totals: () => page.evaluate(() => window.globeWatch.totals()),
    /** The draw calls and React commits during some refreshes of the screen. */
    during: (frames) => page.evaluate((count) => window.globeWatch.during(count), frames),
    untilSharp: () => expect(view).toHaveAttribute('aria-busy', 'false', { timeout: 90_000 }),
    snapshot: async () => readPicture(await page.screenshot({ clip: await view.boundingBox() })),
    /** A snapshot after the next frame. */
    picture: () => globe.during(1).then(globe.snapshot),
  }
  return globe
}
