const light = {
  paper: '#F5F1E4',
  card: '#FFFCF4',
  well: '#E9E2CE',
  ink: '#191713',
  soft: '#5A5347',
  outline: '#191713',
  hairline: '#D6CDB5',
  blue: '#2450D0',
  red: '#BC271B',
  green: '#1B6E3C',
  /** Text on blue, red, green or ink. */
  onFill: '#FFFFFF',
  /** A fill, never text. */
  yellow: '#EDB92E',
  onYellow: '#191713',
  removedLine: '#F8D9D3',
  removedWord: '#EFB0A6',
  addedLine: '#D8EBD5',
  addedWord: '#A9D6A6',
}

type Colors = typeof light
export type ColorName = keyof Colors

const dark: Colors = {
  paper: '#13110E',
  card: '#1D1A15',
  well: '#2B261E',
  ink: '#F4EDDD',
  soft: '#B5AA96',
  outline: '#8A8072',
  hairline: '#3A342A',
  blue: '#86A5FF',
  red: '#FF8073',
  green: '#6FCF8F',
  onFill: '#13110E',
  yellow: '#F2C94C',
  onYellow: '#191713',
  removedLine: '#3E1D19',
  removedWord: '#6E2A22',
  addedLine: '#17301F',
  addedWord: '#245534',
}

export const palettes = { light, dark }

export const tierColors = { read: 'blue', write: 'yellow', destructive: 'red' } as const
