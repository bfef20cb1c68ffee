// Rebuilds habitability/weights.json from a seed, and reports how closely it follows its labels:
// on held-out generated planets, and on a file of archive rows if one is named.
// The file is only measured, never trained on.
import { readFileSync, writeFileSync } from 'node:fs'

import { planetFromRow } from '../catalogue/planet.js'
import { resolveInputs } from '../habitability/inputs.js'
import { createScorer } from '../habitability/scorer.js'
import { compareWithLabels } from './training/evaluate.js'
import { generatePlanets } from './training/population.js'
import { RECIPE, trainWeights } from './training/trainWeights.js'

const WEIGHTS_FILE = new URL('../habitability/weights.json', import.meta.url)
const HELD_OUT = { seed: 1995, planetCount: 20_000 }

function inputsFromFile(file) {
  try {
    return JSON.parse(readFileSync(file, 'utf8')).map((row) => resolveInputs(planetFromRow(row)))
  } catch (error) {
    console.error(`Cannot read archive rows from ${file}: ${error.message}`)
    return process.exit(1)
  }
}

const [rowsFile] = process.argv.slice(2)
const testSets = {
  'Held-out generated planets': generatePlanets(HELD_OUT.planetCount, HELD_OUT.seed).map(
    ({ inputs }) => inputs
  ),
  ...(rowsFile && { [rowsFile]: inputsFromFile(rowsFile) }),
}

const weights = trainWeights(RECIPE)
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(weights)}\n`)

const { scoreInputs, modelVersion } = createScorer(weights)
console.log(`Wrote ${modelVersion} to habitability/weights.json`)
for (const [title, inputs] of Object.entries(testSets)) {
  console.log(`\n${title}`)
  for (const [measure, value] of Object.entries(compareWithLabels(scoreInputs, inputs))) {
    console.log(`  ${measure.padEnd(24)} ${Number(value.toFixed(4))}`)
  }
}
