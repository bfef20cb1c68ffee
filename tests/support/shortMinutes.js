// Preloaded into a command under test, so that a wait of a minute or more is over at once.
const { setTimeout } = globalThis

globalThis.setTimeout = (callback, ms, ...rest) =>
  setTimeout(callback, ms >= 60_000 ? 100 : ms, ...rest)
