export type Tone = 'neutral' | 'primary' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

/** `text` is legible on `surface` and on every page surface. `solid` fills shapes and chart marks. */
type ToneColors = { text: string; surface: string; solid: string };

const lightColors = {
  background: '#F8F3E9',
  surface: '#FFFCF6',
  surfaceMuted: '#F0E8D9',
  border: '#E4DAC8',
  /** Outline of an input; at least 3:1 against the surfaces. */
  borderStrong: '#8A8472',
  text: '#292D24',
  textMuted: '#5C6053',
  /** Text on the `solid` colour of the primary, accent and danger tones. */
  onSolid: '#FFFCF6',
  scrim: 'rgba(24, 27, 20, 0.55)',
  cameraBackground: '#14170F',
  cameraControl: 'rgba(20, 23, 15, 0.72)',
  onCamera: '#FFFFFF',
};

export type Palette = {
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string };
};

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    neutral: { text: '#50544A', surface: '#F0E8D9', solid: '#8A8472' },
    primary: { text: '#425A30', surface: '#E6ECD9', solid: '#4A6337' },
    accent: { text: '#934224', surface: '#F8E6DA', solid: '#AB522F' },
    info: { text: '#33566C', surface: '#E3EDF2', solid: '#4F7C97' },
    success: { text: '#30592F', surface: '#E1EEDA', solid: '#4F8546' },
    warning: { text: '#754E08', surface: '#FAEBC9', solid: '#B97A12' },
    danger: { text: '#9B2B1F', surface: '#FBE3DD', solid: '#B3372A' },
  },
  shadows: { card: '0 4px 16px rgba(72, 58, 30, 0.07)', floating: '0 8px 24px rgba(41, 45, 36, 0.22)' },
};

export const darkPalette: Palette = {
  colors: {
    background: '#161913',
    surface: '#21251D',
    surfaceMuted: '#2C3127',
    border: '#363C30',
    borderStrong: '#828876',
    text: '#F3F0E6',
    textMuted: '#B9B8A9',
    onSolid: '#161913',
    scrim: 'rgba(0, 0, 0, 0.65)',
    cameraBackground: '#0B0D09',
    cameraControl: lightColors.cameraControl,
    onCamera: lightColors.onCamera,
  },
  tones: {
    neutral: { text: '#CDCBBD', surface: '#2C3127', solid: '#828876' },
    primary: { text: '#B7CE9E', surface: '#2D3824', solid: '#A5BF8A' },
    accent: { text: '#F0B093', surface: '#3E2A20', solid: '#E39B79' },
    info: { text: '#A9CCE0', surface: '#21313A', solid: '#7FAECA' },
    success: { text: '#A9D69F', surface: '#243722', solid: '#85BD79' },
    warning: { text: '#EFC87E', surface: '#3B2F16', solid: '#DFAC4C' },
    danger: { text: '#F7ABA0', surface: '#44231E', solid: '#F08E80' },
  },
  shadows: { card: '0 4px 16px rgba(0, 0, 0, 0.22)', floating: '0 8px 24px rgba(0, 0, 0, 0.5)' },
};
