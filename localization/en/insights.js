const IN_ZONE = 'sits in its star’s habitable zone'
const FIGURES_DISAGREE =
  'It gets {{amount}} the light Earth does, yet its listed temperature is {{temperature}}.'

// An `asset` or a `drawback` is a clause of the headline. A `detail` is a whole sentence.
export default {
  headline: {
    but: '{{first}} but {{second}}.',
    and: '{{first}} and {{second}}.',
    alone: '{{first}}.',
  },
  figures: {
    light: 'It gets {{amount}} the light Earth does',
    temperature: 'Its equilibrium temperature is {{temperature}}',
    width: '{{amount}} Earth’s width',
    mass: '{{amount}} Earth’s mass',
  },
  temperature: {
    inZone: {
      asset: IN_ZONE,
      detail: '{{warmth}}, which could keep water liquid under the right atmosphere.',
    },
    warmEdge: {
      asset: IN_ZONE,
      drawback: 'lies near the warm edge of the habitable zone',
      detail: '{{warmth}}, enough that a runaway greenhouse like Venus’s is a risk.',
    },
    coldEdge: {
      asset: IN_ZONE,
      drawback: 'lies near the cold edge of the habitable zone',
      detail: '{{warmth}}, so only a thick greenhouse atmosphere could keep it from freezing.',
    },
    tooWarm: {
      drawback: 'lies closer in than the habitable zone',
      detail: '{{warmth}}, so any ocean would probably evaporate.',
      detail_fullBar:
        '{{warmth}}: mild by the temperature bar’s rule of thumb, but too warm for this star’s own zone.',
    },
    tooCold: {
      drawback: 'lies beyond the habitable zone',
      detail: '{{warmth}}, so any ocean would probably freeze over.',
      detail_fullBar:
        '{{warmth}}: mild by the temperature bar’s rule of thumb, but too cold for this star’s own zone.',
    },
    hot: {
      drawback: 'is too hot for liquid water',
      detail: '{{warmth}}, enough to boil oceans away.',
    },
    molten: {
      drawback: 'is far too hot for liquid water',
      detail: '{{warmth}}, enough to melt rock.',
    },
    frozen: {
      drawback: 'is far too cold for liquid water',
      detail: '{{warmth}}, so any water would be ice.',
    },
    listedHot: { drawback: 'is listed as too hot for liquid water', detail: FIGURES_DISAGREE },
    conflicting: { drawback: 'has conflicting figures for its warmth', detail: FIGURES_DISAGREE },
    unknown: { drawback: 'has no known temperature' },
  },
  size: {
    rocky: {
      asset: 'is the right size for a rocky world',
      detail: 'At {{size}}, it is probably made of rock, as Earth is.',
    },
    tiny: {
      drawback: 'is very small for a habitable world',
      detail: 'At {{size}}, it is smaller than Mars and would struggle to keep its air.',
    },
    large: {
      drawback: 'is on the large side for a rocky world',
      detail: 'At {{size}}, it could be a rocky super-Earth or a small Neptune.',
      detail_mild: 'At {{size}}, it could be a rocky super-Earth or a world of deep ocean.',
    },
    tooLarge: {
      drawback: 'is likely too large to be rocky',
      detail: 'At {{size}}, it is more likely a small Neptune than bare rock.',
      detail_mild: 'At {{size}}, any surface is likely hidden under deep water or thick gas.',
    },
    gassy: {
      drawback: 'is too large to be rocky',
      detail: 'At {{size}}, it is probably wrapped in deep gas, with no ground to stand on.',
    },
    giant: {
      drawback: 'is far too large to be rocky',
      detail: 'At {{size}}, it is a gas giant with no solid surface.',
    },
    unknown: { drawback: 'has no known size' },
  },
  atmosphere: {
    held: { asset: 'has the gravity to keep an atmosphere' },
    thin: { drawback: 'may have too little gravity to keep its air' },
    crushing: { drawback: 'may be heavy enough to hold a crushing atmosphere' },
    eccentric: { drawback: 'follows a stretched orbit that would swing its climate' },
  },
  star: {
    sunlike: { asset: 'orbits a Sun-like star' },
    mild: { asset: 'orbits a mild orange star' },
    redDwarf: { drawback: 'orbits a red dwarf, a kind of star prone to flares' },
    cool: { drawback: 'orbits a star far cooler than the Sun' },
    hot: { drawback: 'orbits a harsh star, much hotter than the Sun' },
    young: { drawback: 'orbits a restless young star, listed as {{age}} old' },
  },
  distinction: {
    veryNear: 'Only {{lightYears}} light-years away, it is one of our nearest neighbours.',
    twoSuns: 'It circles two stars at once, so it has two suns in its sky.',
    shortYear: 'A whole year there lasts only {{period}}.',
    manyPlanets: 'It is one of {{planets}} known planets in its system.',
    stretchedOrbit:
      'Its stretched orbit takes it {{swing}} times as far from its star at one end as at the other.',
    longYear: 'One trip around its star takes about {{period}}, longer than a human life.',
    near: 'At {{lightYears}} light-years, it is close by the standards of the galaxy.',
    manyStars: 'Its system has {{stars}} stars, where ours has one.',
    veryFar: 'At {{lightYears}} light-years, it is among the most distant planets known.',
    year: 'A year there lasts about {{period}}.',
    distance: 'It lies {{lightYears}} light-years from Earth.',
  },
  gaps: {
    two: 'It has no score, because the archive is missing {{first}} and {{second}}.',
    three: 'It has no score, because the archive is missing {{first}}, {{second}} and {{third}}.',
    size: 'a measured radius or mass',
    warmth: 'the planet’s temperature',
    star: 'its star’s temperature',
    rule: 'A score needs two of these on record: its size, its warmth and its star’s temperature.',
  },
}
