import { gatherEvidence } from './explain/evidence.js'
import { wordInsights } from './explain/insights.js'
import { CLASS_LABELS, MODEL_VERSION } from './score.js'

/** A planet's HabitabilityResult record, from its score. `t` is i18next's. */
export function describeResult(planet, score, t) {
  return {
    planetName: planet.name,
    modelVersion: MODEL_VERSION,
    temperatureScore: score.temperatureScore,
    sizeScore: score.sizeScore,
    atmosphereScore: score.atmosphereScore,
    stellarScore: score.stellarScore,
    total: score.total,
    habitable: score.verdict === 'temperate',
    classLabel: CLASS_LABELS[score.verdict],
    insights: wordInsights(gatherEvidence(planet), t),
  }
}
