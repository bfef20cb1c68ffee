/** Every colour and font of the interface. Tailwind makes classes of them; SVG reads them here. */
export const colors = {
  transparent: 'transparent',
  space: '#000000',
  white: '#ffffff',
  caption: '#94a3b8',
  panel: '#27272a',
  sheet: '#18181b',
  raised: '#3f3f46',
  dusk: '#1e1b4b',
  good: '#34d399',
  fair: '#fbbf24',
  danger: '#f87171',
}

export const fonts = { display: 'Baumans' }
