export const mascotColors = {
  fur: ['#FFEB8F', '#FFC93C', '#EE9400'],
  dark: ['#5A4468', '#241A33'],
  wing: ['#FFFFFF', '#BFE2FF'],
  scarf: ['#FF7C70', '#E23F4B'],
  wingOutline: '#9CCBF5',
  outline: '#2E2140',
  hair: '#FFD65C',
  cheek: '#FF7A59',
  mouth: '#6B1D35',
  tongue: '#FF8A8E',
  white: '#FFFFFF',
} as const;
