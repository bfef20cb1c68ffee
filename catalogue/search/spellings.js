import { CONSTELLATIONS } from './constellations.js'

const GREEK_LETTERS = `Alpha α alf, Beta β bet, Gamma γ gam, Delta δ del, Epsilon ε eps, Zeta ζ zet,
  Eta η eta, Theta θ tet the, Iota ι iot, Kappa κ kap, Lambda λ lam, Mu μ mu, Nu ν nu, Xi ξ xi ksi,
  Omicron ο omi, Pi π pi, Rho ρ rho, Sigma σ sig, Tau τ tau, Upsilon υ ups, Phi φ phi,
  Chi χ chi khi, Psi ψ psi, Omega ω ome`
  .split(',')
  .map((entry) => entry.trim().split(' '))

/** Words that mean the same at the start of a name. */
const FIRST_WORDS = new Map(
  [['Gliese', 'GJ', 'Gl'], ...GREEK_LETTERS].flatMap((words) => words.map((word) => [word, words]))
)

const LEADING_ZEROS = /([ V+-])0+(?=\d)/g

function firstWordSpellings(word) {
  // "gam1" is also written without its 1.
  const [, letters, number] = /^(.*?)(\d*)$/.exec(word)
  const synonyms = FIRST_WORDS.get(letters) ?? [letters]
  const numbered = synonyms.map((synonym) => synonym + number)
  return number && FIRST_WORDS.has(letters) ? [...numbered, ...synonyms] : numbered
}

function wordSpellings(system) {
  const [first, ...rest] = system.split(' ')
  const last = rest.pop()
  const lasts = CONSTELLATIONS.has(last) ? [CONSTELLATIONS.get(last), last] : [last]
  return firstWordSpellings(first).flatMap((one) =>
    lasts.map((end) => [one, ...rest, end].join(' '))
  )
}

/** True of a name that is made of words, and is no catalogue number: "Pollux", "51 Peg". */
export const isInWords = (system) =>
  !/\d/.test(system) || CONSTELLATIONS.has(system.slice(system.lastIndexOf(' ') + 1))

/** Every way to write a system's name, the fullest first: "eps Eri" is also "Epsilon Eridani". */
export function spellingsOf(system) {
  const spellings = system.includes(' ') ? wordSpellings(system) : [system]
  // The L of a microlensing event stands for the lens.
  if (/-\d+L$/.test(system)) spellings.push(system.slice(0, -1))
  const unpadded = spellings.map((spelling) => spelling.replace(LEADING_ZEROS, '$1'))
  return [...new Set([...spellings, ...unpadded])]
}
