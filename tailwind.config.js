import nativewind from 'nativewind/dist/tailwind/index.js'

import { colors, fonts } from './utils/theme.js'

// Space is in points and text in rem, so that larger text grows alone, as it does on a phone.
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 11, 12, 14, 16, 20, 24, 32, 40]

export default {
  content: ['./App.js', './{screens,components}/**/*.js'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors,
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    extend: { fontFamily: { display: [fonts.display] } },
  },
}
