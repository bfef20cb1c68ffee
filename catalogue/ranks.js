import sortedIndex from 'lodash/sortedIndex.js'
import sortedLastIndex from 'lodash/sortedLastIndex.js'

const LOWEST = 1
const HIGHEST = -1

/** Each ranking: the field that it goes by, and which end of it leads. */
const RANKINGS = {
  earliest: ['discoveryYear', LOWEST],
  nearest: ['distanceParsec', LOWEST],
  hottest: ['eqTempK', HIGHEST],
  smallest: ['radiusEarth', LOWEST],
  largest: ['radiusEarth', HIGHEST],
  lightest: ['massEarth', LOWEST],
  shortestYear: ['orbitalPeriodDays', LOWEST],
  longestYear: ['orbitalPeriodDays', HIGHEST],
  mostEccentric: ['eccentricity', HIGHEST],
  leastDense: ['density', LOWEST],
  farthest: ['distanceParsec', HIGHEST],
}

/** One planet in so many is near enough to the top of a ranking to be told so. */
const PLANETS_PER_LEADER = 120

/** The lowest few of a column's values times `sign`, in order. One pass, and no sort. */
function leadersOf(column, sign) {
  const count = Math.floor(column.length / PLANETS_PER_LEADER)
  const leaders = []
  let cutoff = count === 0 ? -Infinity : Infinity
  for (let row = 0; row < column.length; row++) {
    const value = column[row]
    if (value === null || sign * value >= cutoff) continue
    leaders.splice(sortedIndex(leaders, sign * value), 0, sign * value)
    if (leaders.length > count) cutoff = leaders.pop()
  }
  // A value that more planets share than there is room for sets none of them apart.
  return leaders.filter((value) => value < cutoff)
}

const leadersByTable = new WeakMap()

function leadersIn(table) {
  if (!leadersByTable.has(table)) {
    const find = ([ranking, [field, sign]]) => [ranking, field, sign, leadersOf(table[field], sign)]
    leadersByTable.set(table, Object.entries(RANKINGS).map(find))
  }
  return leadersByTable.get(table)
}

/**
 * The rankings that a planet is near the top of, by the archive's listed values: how many planets
 * are `ahead` of it, and whether another `isTied` with it. Leaders are found once for a catalogue.
 */
export function ranksAt(table, row) {
  return leadersIn(table).flatMap(([ranking, field, sign, leaders]) => {
    const value = table[field][row]
    if (value === null) return []
    const ahead = sortedIndex(leaders, sign * value)
    const equal = sortedLastIndex(leaders, sign * value) - ahead
    return equal === 0 ? [] : { ranking, field, ahead, isTied: equal > 1 }
  })
}
