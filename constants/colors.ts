// A name must not be one that NativeWind gives to a size, such as "hairline": its class would set both.
const light = {
  page: '#F4F1DE',
  card: '#FFFFFF',
  ink: '#3D405B',
  muted: '#66666B',
  primary: '#AE4429',
  onPrimary: '#FFFFFF',
  primaryTint: '#FDF7EF',
  primaryEdge: '#E3C3A8',
  secondary: '#3D5A80',
  focus: '#1558C0',
  beforeMeal: '#1B74C5',
  afterMeal: '#8A2FA6',
  bedtime: '#3A3530',
  low: '#C1121F',
  inRange: '#2F6F52',
  high: '#8A5A00',
  lowTint: '#FDECEC',
  inRangeTint: '#E7F2EB',
  highTint: '#FBF1DC',
  divider: '#E2DECB',
  outline: '#8A877C',
  scrim: '#1D191799',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  page: '#1D1917',
  card: '#2A2422',
  ink: '#F4F1DE',
  muted: '#9CA3AF',
  primary: '#E07A5F',
  onPrimary: '#1D1917',
  primaryTint: '#2E221D',
  primaryEdge: '#5C3B2E',
  secondary: '#8FB0D9',
  focus: '#8AB8FF',
  beforeMeal: '#5FB0F5',
  afterMeal: '#CF94F2',
  bedtime: '#E8E2D0',
  low: '#FF7B85',
  inRange: '#81B29A',
  high: '#F2CC8F',
  lowTint: '#3D2325',
  inRangeTint: '#26332C',
  highTint: '#382E1F',
  divider: '#413835',
  outline: '#7D736E',
  scrim: '#000000B3',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;
