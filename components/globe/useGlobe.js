import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { climateOf, describeLook } from '../../globe/look.js'
import { createMotion } from '../../globe/motion.js'
import { wordCaption, wordDescription } from '../../globe/wording.js'
import { resolveInputs } from '../../planet/inputs.js'

function useLookAndMotion(lookKey) {
  return useMemo(() => {
    const look = describeLook(...JSON.parse(lookKey))
    return { look, motion: createMotion(look.restingPitch) }
  }, [lookKey])
}

/**
 * A planet's look, motion and words. They are kept by content, so that a refresh which changes
 * nothing in the picture leaves the globe as the reader turned it. `lookKey` changes with the look.
 */
export function useGlobe(planet, visual) {
  const { t } = useTranslation()
  const inputs = resolveInputs(planet)
  const lookKey = JSON.stringify([visual, climateOf(inputs)])
  const { look, motion } = useLookAndMotion(lookKey)

  return {
    lookKey,
    look,
    motion,
    caption: wordCaption(visual, inputs.radius, t),
    description: wordDescription(visual, t),
  }
}
