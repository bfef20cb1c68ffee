import { COLUMNS } from '../../planet/columns.js'

export const SOURCE_TABLE = 'pscomppars'

export const QUERY = `select ${COLUMNS.map(({ archive }) => archive).join(',')} from ${SOURCE_TABLE}`
