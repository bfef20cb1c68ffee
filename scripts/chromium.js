import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const folders = process.env.PATH.split(delimiter)
  const found = folders.flatMap((dir) => NAMES.map((name) => join(dir, name))).find(existsSync)
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.')
  return found
}

/** Playwright launch options for the installed Chromium, with WebGL that needs no GPU. */
export const launchOptions = () => ({
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'],
})
