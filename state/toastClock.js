const restarts = []
let holds = 0

/** Returns a function that starts a toast's time afresh. `onEnd` is called when it has run out. */
export function createToastClock(ms, onEnd) {
  let timer
  function restart() {
    clearTimeout(timer)
    timer = setTimeout(() => holds === 0 && onEnd(), ms)
  }
  restarts.push(restart)
  return restart
}

/** Keeps toasts from running out unseen. Returns the release, which gives them their full time. */
export function holdToasts() {
  holds += 1
  return () => {
    holds -= 1
    restarts.forEach((restart) => restart())
  }
}
