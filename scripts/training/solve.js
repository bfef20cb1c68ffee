/** Solves `matrix · x = vector` by Cholesky. Only the lower triangle is read, and nothing changed. */
export function solvePositiveDefinite(matrix, vector) {
  const size = vector.length
  const root = matrix.map((row) => row.slice())
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      let rest = root[row][column]
      for (let k = 0; k < column; k++) rest -= root[row][k] * root[column][k]
      root[row][column] = row === column ? Math.sqrt(rest) : rest / root[column][column]
    }
  }
  const x = vector.slice()
  for (let row = 0; row < size; row++) {
    for (let k = 0; k < row; k++) x[row] -= root[row][k] * x[k]
    x[row] /= root[row][row]
  }
  for (let row = size - 1; row >= 0; row--) {
    for (let k = row + 1; k < size; k++) x[row] -= root[k][row] * x[k]
    x[row] /= root[row][row]
  }
  return x
}
