import * as fc from 'fast-check'

/** Checks a property on the same generated cases in every run. */
export const holds = (property, numRuns = 300) => fc.assert(property, { seed: 1995, numRuns })
