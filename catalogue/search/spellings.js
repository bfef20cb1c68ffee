import { CONSTELLATIONS } from './constellations.js'

const GREEK_LETTERS = `α alpha alf, β beta bet, γ gamma gam, δ delta del, ε epsilon eps, ζ zeta zet,
  η eta, θ theta tet the, ι iota iot, κ kappa kap, λ lambda lam, μ mu, ν nu, ξ xi ksi,
  ο omicron omi, π pi, ρ rho, σ sigma sig, τ tau, υ upsilon ups, φ phi, χ chi khi, ψ psi,
  ω omega ome`
  .split(',')
  .map((entry) => entry.trim().split(' '))

const LETTER_NAMES = new Map(GREEK_LETTERS.map(([letter, name]) => [letter, name]))

/** Words that mean the same at the start of a name. */
const FIRST_WORDS = new Map(
  [['GJ', 'Gl', 'Gliese'], ...GREEK_LETTERS.map(([, ...words]) => words)].flatMap((words) =>
    words.map((word) => [word, words])
  )
)

/** Quickly rules out the names, nearly all, that have only one spelling. */
const MAY_HAVE_SPELLINGS = /^(?:G[Jl]|[^ ]+ [A-Z][A-Za-z]{2}\b)/

function firstWordSpellings(word) {
  // "gam1" is also written without its 1, and "V0391" without its 0.
  const [, letters, number] = /^(.*?)(\d*)$/.exec(word)
  const synonyms = FIRST_WORDS.get(letters)
  if (!synonyms) return [word, word.replace(/^V0+/, 'V')]
  return synonyms.flatMap((synonym) => [synonym + number, synonym])
}

/** Every way to write a name: "eps Eri b" is also "epsilon Eridani b". */
export function spellingsOf(name) {
  if (!MAY_HAVE_SPELLINGS.test(name)) return [name]
  const [first, second = '', ...rest] = name.split(' ')
  const seconds = CONSTELLATIONS.has(second) ? [second, CONSTELLATIONS.get(second)] : [second]
  const firsts = [...new Set(firstWordSpellings(first))]
  return firsts.flatMap((one) => seconds.map((two) => [one, two, ...rest].join(' ')))
}

export const spellOutGreek = (lowerCaseText) =>
  lowerCaseText.replace(/[α-ω]/g, (letter) => LETTER_NAMES.get(letter) ?? letter)
