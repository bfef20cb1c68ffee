const encoder = new TextEncoder()

/** Changes when a text does. It takes four bytes a step, since phones run it without a JIT. */
export function checksumOf(text) {
  const bytes = encoder.encode(`${text}   `)
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2)
  let sum = 0
  for (let i = 0, end = words.length; i < end; i++) sum = (sum << 5) ^ (sum >>> 27) ^ words[i]
  return sum
}
