import { useState } from 'react'

/**
 * A view's size in whole points: `expected` until it is measured, and null while it has none, as
 * when it is covered in a browser. `resizes` counts its changes since it was first measured.
 */
export function useViewSize(expected) {
  const [measured, setMeasured] = useState(null)

  function onLayout({ nativeEvent: { layout } }) {
    const [width, height] = [layout.width, layout.height].map(Math.round)
    setMeasured((last) => {
      if (last?.width === width && last.height === height) return last
      return { width, height, resizes: last ? last.resizes + 1 : 0 }
    })
  }

  const size = measured ?? expected
  const isShown = size.width > 0 && size.height > 0
  return { size: isShown ? size : null, resizes: measured?.resizes ?? 0, onLayout }
}
