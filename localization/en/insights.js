const LIT = '{{itsStar}} gives it {{light}} the light Earth gets'
const HEATED = '{{itsStar}} heats it to {{celsius}}'
const BARE_OR_STEAMY = '{{given}}, it could be bare rock or be wrapped in thick steam.'

/** `fact` is the whole sentence, around the planet's `figure` and its `place` in the ranking. */
const ranking = (fact, superlative, one, other) => ({
  fact,
  superlative,
  comparative_one: one,
  comparative_other: other,
})

export default {
  headline: {
    but: 'This is {{kind}}: it {{first}} but {{second}}.',
    and: 'This is {{kind}}: it {{first}} and {{second}}.',
    alone: 'This is {{kind}}: it {{first}}.',
    doubtful: 'What this planet is remains open: the archive’s figures for it cannot all be right.',
  },
  // Halves of the headline. `_ground` is for a planet with a solid surface.
  clauses: {
    temperature: {
      inZone: 'sits in its star’s habitable zone',
      warmEdge: 'lies near the warm edge of its star’s habitable zone',
      coldEdge: 'lies near the cold edge of its star’s habitable zone',
      tooWarm: 'lies closer in than its star’s habitable zone',
      scorched: 'is baked by its star',
      scorched_ground: 'is too hot for liquid water',
      molten: 'is roasted by its star',
      molten_ground: 'is far too hot for liquid water',
      frozen: 'lies beyond its star’s habitable zone',
      glowing: 'still glows with the heat of its birth',
      doubtful: 'has conflicting figures for its warmth',
      unknown: 'has no known temperature',
    },
    size: {
      rocky: 'is the right size to be made of rock',
      tiny: 'is too small to keep much air',
      large: 'is a good deal larger than Earth',
      light: 'is too light to be rock alone',
      dense: 'is far larger and heavier than Earth',
      subNeptune: 'is likely too large to be rocky',
      neptuneLike: 'is too large to be rocky',
      giant: 'has no solid surface',
    },
    atmosphere: {
      thin: 'may have too little gravity to keep its air',
      crushing: 'may be heavy enough to hold a crushing atmosphere',
      eccentric: 'follows a stretched orbit that would swing its climate',
    },
    star: {
      dead: 'orbits the remains of a dead star',
      giant: 'orbits a swollen star near the end of its life',
      brownDwarf: 'orbits a brown dwarf, which is steadily fading',
      redDwarf: 'orbits a red dwarf, a kind of star prone to flares',
      cool: 'orbits a star far cooler than the Sun',
      hot: 'orbits a harsh star, much hotter than the Sun',
      young: 'orbits a star listed as young, and so likely restless',
    },
  },
  // An odd star has just had a sentence of its own.
  itsStar: {
    pulsar: 'The pulsar',
    whiteDwarf: 'The white dwarf',
    hotSubdwarf: 'The subdwarf',
    brownDwarf: 'The brown dwarf',
    redDwarf: 'Its red dwarf star',
    orangeDwarf: 'Its orange dwarf star',
    sunLike: 'Its Sun-like star',
    hot: 'Its star, hotter than the Sun,',
    subgiant: 'That star',
    giant: 'That star',
    unknown: 'Its star',
  },
  warmth: {
    ground: {
      molten: `${HEATED}, enough to melt rock on its day side.`,
      scorched: `${HEATED}, enough to boil away any water.`,
      tooWarm: `${LIT}, so any water has probably boiled away, as on Venus.`,
      warmEdge: `${LIT}, so water could be liquid, but it could also overheat as Venus did.`,
      temperate: `${LIT}, which could keep water liquid under the right atmosphere.`,
      coldEdge: `${LIT}, so only a thick greenhouse atmosphere could keep water liquid.`,
      frozen: `${LIT}, so any water on it is probably ice.`,
    },
    gas: {
      ultraHot: `${HEATED}, so hot that iron turns to vapour in its sky.`,
      molten: `${HEATED}, so any clouds would be made of minerals.`,
      scorched: `${HEATED}, too hot for clouds like Earth’s.`,
      tooWarm: `${LIT}, so its skies are probably warm and hazy.`,
      inZone: `${LIT}, mild enough for clouds like Earth’s to form high in its air.`,
      frozen: `${LIT}, so its cloud tops are probably bitterly cold.`,
    },
    unsized: `${LIT}.`,
    glowing: '{{itsStar}} is too far off to warm it much: its own heat keeps it at {{celsius}}.',
    glowingUnmeasured:
      '{{itsStar}} is too far off to light it, so telescopes see it by its own infrared glow.',
    doubtful:
      'The archive’s figures disagree: {{light}} the light Earth gets does not fit a temperature of {{celsius}}.',
  },
  sizes: {
    radius: '{{amount}} Earth’s width',
    mass: '{{amount}} Earth’s mass',
    mass_jupiter: '{{amount}} Jupiter’s mass',
  },
  given: { mass: 'With {{mass}}', width: 'Going by its width' },
  makeUp: {
    rocky: '{{given}}, it is probably rock around an iron core, as Earth is.',
    rockyOrWatery: {
      molten: BARE_OR_STEAMY,
      scorched: BARE_OR_STEAMY,
      tooWarm: BARE_OR_STEAMY,
      inZone: '{{given}}, it could be a large ball of rock or a world of deep ocean.',
      frozen: '{{given}}, it could be a large ball of rock, or of rock and ice.',
      unknown: '{{given}}, it could be a large ball of rock or hold much lighter matter too.',
    },
    subNeptune:
      '{{given}}, it is of a kind that the solar system lacks, probably wrapped in a deep, hazy atmosphere.',
    neptuneLike: '{{given}}, it is probably a deep atmosphere over a heavy core, as Neptune is.',
    giant: '{{given}}, it is probably made mostly of hydrogen and helium.',
    nearlyStar: '{{given}}, it is near the most that a body can weigh and still count as a planet.',
    unknown: 'All that is known of its size is a limit: {{size}}.',
    rock: 'Its density, {{density}}, fits a planet of rock and iron like Earth.',
    iron: 'Its density, {{density}}, is high enough to suggest a very large iron core.',
    light: 'Its density, {{density}}, is so low that much of it must be lighter than rock.',
    dense:
      'Its density, {{density}}, is above Earth’s, so it must be mostly heavy matter, with little gas.',
    puffy: 'Its density, {{density}}, is far below water’s: it is a puffed-up planet.',
    doubtful_pair: 'It is listed at {{width}} and {{mass}}, a doubtful pair for any planet.',
    doubtful: 'Its listed size is doubtful, being far beyond that of any other planet.',
  },
  stars: {
    pulsar:
      'It orbits a pulsar, the spinning core of an exploded star, which gives deadly radiation and almost no light.',
    whiteDwarf:
      'It orbits a white dwarf, the Earth-sized ember of a dead star, which will only grow dimmer.',
    hotSubdwarf:
      'It orbits a hot subdwarf, the bare core of a star that has lost its outer layers, blazing in ultraviolet.',
    brownDwarf:
      'It orbits a brown dwarf, a body too light to shine as a star, whose warmth fades with age.',
    redDwarf: 'It orbits a red dwarf, the smallest and commonest kind of star, prone to flares.',
    orangeDwarf: 'It orbits an orange dwarf, a star somewhat cooler and longer-lived than the Sun.',
    sunLike: 'It orbits a star much like the Sun.',
    hot: 'It orbits a star hotter and shorter-lived than the Sun.',
    subgiant:
      'Its star is a subgiant, which has begun to swell with age and is changing the planet’s climate.',
    giant:
      'Its star has swollen into a giant near the end of its life, and shines far brighter than it once did.',
  },
  gaps: {
    two: 'It has no score, because {{first}} and {{second}}.',
    three: 'It has no score, because {{first}}, {{second}} and {{third}}.',
    size: 'its size is not listed',
    sizeLimit: 'its size is known only as a limit',
    warmth: 'its warmth is not known',
    warmthLimit: 'its temperature is known only as a limit',
    warmthWorkedOut: 'its warmth is only worked out from its orbit',
    star: 'no temperature is listed for its star',
    starLimit: 'its star’s temperature is known only as a limit',
  },
  ranks: {
    first: 'it is the {{superlative}} in the catalogue',
    tied: 'no planet in the catalogue {{comparative}}',
    behind_one: 'only one planet in the catalogue {{comparative}}',
    behind_other: 'only {{count}} planets in the catalogue {{comparative}}',
    earliest: ranking(
      'It was among the first found: {{place}}.',
      'earliest find',
      'dates from an earlier year',
      'date from an earlier year'
    ),
    nearest: ranking('At {{figure}}, {{place}}.', 'nearest planet', 'is nearer', 'are nearer'),
    farthest: ranking(
      'At {{figure}}, {{place}}.',
      'most distant planet',
      'is farther away',
      'are farther away'
    ),
    hottest: ranking('By temperature, {{place}}.', 'hottest planet', 'is hotter', 'are hotter'),
    smallest: ranking('By width, {{place}}.', 'smallest planet', 'is smaller', 'are smaller'),
    largest: ranking('By width, {{place}}.', 'largest planet', 'is larger', 'are larger'),
    lightest: ranking('By mass, {{place}}.', 'lightest planet', 'is lighter', 'are lighter'),
    leastDense: ranking(
      'It is so airy that {{place}}.',
      'least dense planet',
      'is less dense',
      'are less dense'
    ),
    shortestYear: ranking(
      'With a year of {{figure}}, {{place}}.',
      'quickest to orbit',
      'orbits in less time',
      'orbit in less time'
    ),
    longestYear: ranking(
      'With a year of {{figure}}, {{place}}.',
      'slowest to orbit',
      'takes longer to orbit',
      'take longer to orbit'
    ),
    mostEccentric: ranking(
      'It swings in and out like a comet: {{place}}.',
      'planet with the most stretched orbit',
      'has a more stretched orbit',
      'have a more stretched orbit'
    ),
  },
  traits: {
    twoSuns: 'It circles two stars at once, so it has two suns in its sky.',
    stretchedOrbit:
      'Its stretched orbit takes it {{swing}} times as far from its star at one end as at the other.',
    nakedEye: 'Its star is bright enough to see without a telescope on a dark night.',
    place:
      'It is one of its star’s {{count}} known planets, with {{inside}} closer in and {{outside}} farther out.',
    place_innermost: 'Of its star’s {{count}} known planets, it orbits closest in.',
    place_outermost: 'Of its star’s {{count}} known planets, it orbits farthest out.',
    place_inner: 'It is the inner of its star’s two known planets.',
    place_outer: 'It is the outer of its star’s two known planets.',
    tidallyLocked:
      'It orbits so close in that it is probably tidally locked, with one side in endless day.',
    transit: 'It was found by the slight dimming of its star each time it passes in front.',
    transit_deep:
      'It was found because it blocks {{percent}}% of its star’s light as it passes in front.',
    largeStarInSky:
      'From there, its star looks about {{times}} times as wide as the Sun does from Earth.',
    wobble: 'It was found by the wobble that its gravity gives its star.',
    rareMethod_microlensing:
      'It was found when its gravity briefly magnified a far more distant star, a line-up that will not recur.',
    rareMethod_imaging: 'It is one of the few planets that a telescope has photographed directly.',
    rareMethod_astrometry:
      'It is one of the few planets found by watching a star shift its place in the sky.',
    rareMethod_pulsarTiming:
      'It was found by tiny shifts in the timing of its pulsar’s radio beats.',
    rareMethod_transitTiming:
      'It was found by its pull on another planet, which crosses their star early or late.',
    rareMethod_eclipseTiming:
      'It was found by its pull on a pair of stars, whose eclipses come early or late.',
    manyStars: 'Its system has {{count}} stars, where ours has one.',
    nearby:
      'It is a neighbour by the galaxy’s standards: its star’s light reaches us within a lifetime.',
    oldLight: 'The light that we see from its star set out about {{years}} years ago.',
    shortYear: 'It laps its star every {{period}}, about {{laps}} times in one of our years.',
    year: 'A year there lasts about {{period}}.',
    weight: 'Standing there, you would feel {{amount}} your weight on Earth.',
    newbornStar: 'Its star is only about {{age}} old, so the system is still settling down.',
    oldStar: 'Its star is listed as {{star}} old, against the Sun’s {{sun}}.',
    found: 'It has been known since {{year}}.',
    none: 'The archive lists little else about it.',
  },
}
