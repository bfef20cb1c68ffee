import { fromHex } from '../../globe/color.js'
import { describeLook, subjectOf } from '../../globe/look.js'
import { wordCaption, wordDescription, wordScale } from '../../globe/wording.js'
import { desert } from '../../globe/worlds/desert.js'
import { featureless } from '../../globe/worlds/featureless.js'
import { gasGiant } from '../../globe/worlds/gasGiant.js'
import { ice } from '../../globe/worlds/ice.js'
import { lava } from '../../globe/worlds/lava.js'
import { i18n } from '../../localization/i18n.js'
import { hasGround, mayHaveOpenWater } from '../../planet/portrait.js'
import { allDetailsOf } from '../support/catalogue.js'
import { FLAGGED_PLANETS, GENERATED_CATALOGUES, WHOLE_CATALOGUES } from './portrait/catalogues.js'

const { t } = i18n

function pictureOf(details) {
  const { world, traits } = describeLook(subjectOf(details))
  const showsWater = 'seaLevel' in traits
  return {
    ...details,
    world,
    traits,
    showsWater,
    showsGround: showsWater || [desert, ice, lava].includes(world),
    glows: world === lava || traits.hotGlow?.[0] > 0,
    color: fromHex(details.visual.baseColor),
    notes: wordCaption(details, t).notes.join(' '),
    description: wordDescription(details, t),
  }
}

const isHot = ({ portrait }) => ['molten', 'glowing'].includes(portrait.climate)
const isGreen = ([red, green, blue]) => green > 1.05 * Math.max(red, blue)
const isBlue = ([red, green, blue]) => blue > 2 * red && blue > 1.3 * green
const isRed = ([red, green, blue]) => red > 2.5 * Math.max(green, blue)
const always = () => true

/** Each rule is the planets that it is about, and what must hold for them. */
const RULES = {
  'open water shows only where the portrait allows it': [
    (p) => p.showsWater || /seas|ocean|open water/.test(p.description),
    (p) => mayHaveOpenWater(p.portrait),
  ],
  'a temperate rocky planet of a mild type shows its water': [
    (p) => mayHaveOpenWater(p.portrait) && ['temperate-rocky', 'ocean'].includes(p.visual.type),
    (p) => p.showsWater,
  ],
  'ice reaches far from the poles at the cold edge, and stays at them at the warm edge': [
    (p) => p.showsWater && p.portrait.climate !== 'temperate' && p.visual.type !== 'ice',
    (p) => (p.portrait.climate === 'coldEdge' ? p.traits.iceLine < 0.5 : p.traits.iceLine > 0.95),
  ],
  'nothing is green, which would say that something lives there': [
    always,
    ({ traits: { noiseOrigin, toStar, ...rest } }) =>
      !Object.values(rest).filter(Array.isArray).some(isGreen),
  ],
  'ground shows only on a planet that has some, and whose climate is known': [
    (p) => p.showsGround,
    (p) => hasGround(p.portrait) && p.portrait.climate !== 'unknown',
  ],
  'a planet too light for rock shows no bare rock': [
    (p) => p.portrait.makeUp === 'light',
    (p) => p.world !== desert && p.world !== lava,
  ],
  'only a frozen planet is all ice': [
    (p) => p.world === ice,
    (p) => p.portrait.climate === 'frozen',
  ],
  'a frozen rocky planet is never a desert': [
    (p) => p.portrait.climate === 'frozen',
    (p) => p.world !== desert,
  ],
  'a planet glows when it is hot enough, and only then': [always, (p) => p.glows === isHot(p)],
  'a hot Neptune or sub-Neptune is not blue': [
    (p) => /^hot(Sub)?Neptune$/.test(p.portrait.kind) && p.visual.type !== 'ice',
    ({ color: [red, , blue] }) => red > 0.8 * blue,
  ],
  'a giant is banded': [
    (p) => p.portrait.body === 'giant' || p.inputs.radius > 6,
    (p) => p.world === gasGiant && p.visual.bands,
  ],
  'a molten giant has no great spot': [
    (p) => p.world === gasGiant && p.portrait.climate === 'molten',
    (p) => p.traits.storminess === 0,
  ],
  'a planet of unknown make is blank': [
    (p) => p.portrait.body === 'unknown' && !p.visual.bands,
    (p) => p.world === featureless,
  ],
  'the ice type is deep blue': [(p) => p.visual.type === 'ice', (p) => isBlue(p.color)],
  'the lava type is fiery red': [(p) => p.visual.type === 'lava', (p) => isRed(p.color)],
  'rings are dark unless ice can last': [
    (p) => p.visual.rings && !(p.portrait.climate === 'frozen' && p.portrait.temperatureK < 150),
    ({ traits }) => Math.max(...traits.ringPale, ...traits.ringDark) < 0.6,
  ],
  'rings are called imagined, aloud too': [
    always,
    (p) => [p.notes, p.description].every((text) => /imagined/.test(text) === p.visual.rings),
  ],
  'the caption and the description give the portrait’s name': [
    always,
    (p) => {
      const name = t(`portrait:kinds.${p.portrait.kind}`)
      return wordCaption(p, t).name === name && p.description.includes(`: ${name}. `)
    },
  ],
  'a width that is not measured says so': [
    (p) => /width/.test(p.notes),
    (p) =>
      /millionth|million times/.test(p.notes) ||
      /estimated|less than|more than/i.test(p.notes) === (p.figures.radius.mark !== null),
  ],
  'a doubtful size is neither told nor drawn to scale': [
    (p) => p.portrait.makeUp === 'doubtful',
    (p) => !/width/.test(p.notes) && wordScale(p, t) === null,
  ],
  'every uniform is a number, and every word is filled in': [
    always,
    (p) =>
      Object.values(p.traits).flat().every(Number.isFinite) &&
      !/looks\.|kinds\.|{{|undefined|NaN/.test(p.notes + p.description),
  ],
}

describe.each([...WHOLE_CATALOGUES, ...FLAGGED_PLANETS, ...GENERATED_CATALOGUES])(
  'in %s',
  (_, rowsOf) => {
    let pictures
    beforeAll(() => {
      pictures = allDetailsOf(rowsOf()).map(pictureOf)
    })

    test.each(Object.entries(RULES))('%s', (_, [isAbout, holds]) => {
      const broken = pictures.filter((picture) => isAbout(picture) && !holds(picture))
      const firstFew = broken.slice(0, 3).map(({ visual, portrait }) => ({ visual, portrait }))
      expect(firstFew).toEqual([])
    })
  }
)

test('every rule is about some generated planet', () => {
  const pictures = GENERATED_CATALOGUES.flatMap(([, rowsOf]) =>
    allDetailsOf(rowsOf()).map(pictureOf)
  )
  const idle = Object.keys(RULES).filter((rule) => !pictures.some(RULES[rule][0]))
  expect(idle).toEqual([])
})
