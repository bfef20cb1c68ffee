// A table is an object of columns: one array per field, all of one length.

/** Joins tables that have the same fields, end to end. */
export function joinPages(pages) {
  const table = {}
  for (const field of Object.keys(pages[0])) {
    table[field] = [].concat(...pages.map((page) => page[field]))
  }
  return table
}

export function recordAt(table, fields, row) {
  return Object.fromEntries(fields.map((field) => [field, table[field][row]]))
}
