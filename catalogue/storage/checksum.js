const encoder = new TextEncoder()

/** Changes when a text does. It takes four bytes a step, since phones run it without a JIT. */
export function checksumOf(text) {
  const bytes = encoder.encode(`${text}   `)
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2)
  return words.reduce((sum, word) => (sum << 1) ^ sum ^ word, 0)
}
