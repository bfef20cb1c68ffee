/** A failure that people are told about. `reason` picks the words, in `failures.<reason>`. */
export class CatalogueError extends Error {
  constructor(reason, { status, cause } = {}) {
    super(reason, { cause })
    this.name = 'CatalogueError'
    this.reason = reason
    this.status = status
  }
}

export function describeFailure(error, t) {
  return t(`failures.${error.reason ?? 'unexpected'}`, { status: error.status })
}
