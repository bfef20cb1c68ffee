import { planetFromRow } from '../planet/record.js'
import { rowsByName } from '../catalogue/archive/reply.js'
import { resolveInputs } from '../planet/inputs.js'
import { describeResult } from '../habitability/result.js'
import { scoreInputs } from '../habitability/score.js'
import { i18n } from '../localization/i18n.js'
import { runAtOnce } from '../utils/slices.js'
import { runCommand } from './command.js'
import { loadRows } from './standIn/rows.js'

await runCommand(() => {
  const file = process.argv[2]
  if (!file) throw new Error('Usage: npm run -s score -- FILE, a JSON array of archive rows')
  const rows = loadRows(file)
  const named = runAtOnce(rowsByName(rows))
  const skipped = rows.length - named.size
  if (skipped > 0) console.error(`Rows skipped for a missing or repeated name: ${skipped}`)
  const results = [...named.values()]
    .map(planetFromRow)
    .map((planet) => describeResult(planet, scoreInputs(resolveInputs(planet)), i18n.t))
  console.log(JSON.stringify(results, null, 2))
})
