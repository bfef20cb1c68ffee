import { readFileSync } from 'node:fs'

import { parseReply } from '../../catalogue/archive/reply.js'
import { SAMPLE_ROWS } from './samplePlanets.js'
import { syntheticRows } from './syntheticRows.js'

export const readReplyText = (file) => new TextDecoder().decode(readFileSync(file))

/** The well-known planets, and enough synthetic ones to be the size of the real catalogue. */
export const fullSizeSample = () => [...SAMPLE_ROWS, ...syntheticRows(6100)]

/** The rows of a saved archive reply or, with no file, the full-size sample. */
export const loadRows = (file) => (file ? parseReply(readReplyText(file)) : fullSizeSample())
