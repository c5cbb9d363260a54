import type {TextStyle} from 'react-native';

export const colors = {
  background: '#081041',
  surface: '#282F5A',
  /** Discs, tracks and disabled controls; visible on `background` and `surface`. */
  surfaceRaised: '#39417A',
  /** Sheets and illustration backdrops; `surface` cards stay visible on it. */
  surfaceSunken: '#151C4D',
  /** Outline of inputs and controls. */
  border: '#7A80AD',
  divider: '#3D4475',
  overlay: 'rgba(2, 5, 26, 0.6)',
  transparent: 'transparent',

  primary: '#FED428',
  onPrimary: '#081041',
  text: '#FFFFFF',
  textSecondary: '#A0A3BD',

  panel: '#FFFFFF',
  panelMuted: '#EEF0F8',
  panelDivider: '#D5D8E6',
  panelText: '#081041',
  panelTextSecondary: '#6B7280',
  panelSuccess: '#15803D',
  panelError: '#B91C1C',
  panelErrorSurface: '#FEE2E2',

  info: '#8AB4FF',
  success: '#4ADE80',
  warning: '#FFC107',
  error: '#F87171',
  infoSurface: '#1B2C6B',
  successSurface: '#123A4A',
  warningSurface: '#2B2940',
  errorSurface: '#321C47',
} as const;

export type ColorName = keyof typeof colors;

export const mapColors = {
  ground: '#111947',
  /** At least 3:1 against `ground`, `water` and `park`, to stay legible in sunlight. */
  street: '#6C76B5',
  majorStreet: '#858FC9',
  /** Buildings and railways. */
  structure: '#1C2557',
  water: '#08265A',
  park: '#0C2B33',
  label: '#E4E6F5',
  rider: '#4C8DFF',
  riderHalo: 'rgba(76, 141, 255, 0.28)',
  /** Pin fills; each takes an icon in `colors.onPrimary`. */
  pin: {
    available: '#FED428',
    lowBattery: '#FFA64D',
    reserved: '#8AB4FF',
    unavailable: '#F87171',
    stale: '#A0A3BD',
  },
} as const;

export const mapAreaStyles = {
  // The fill is blue, because overlapping yellow fills turn the navy ground grey.
  boundary: {
    strokeColor: '#FED428',
    fillColor: 'rgba(76, 141, 255, 0.04)',
    strokeWidth: 2,
    zIndex: 0,
  },
  slow: {
    strokeColor: '#7DD3FC',
    fillColor: 'rgba(125, 211, 252, 0.16)',
    strokeWidth: 1,
    zIndex: 1,
  },
  no_parking: {
    strokeColor: '#F87171',
    fillColor: 'rgba(248, 113, 113, 0.18)',
    strokeWidth: 2,
    zIndex: 2,
  },
  no_riding: {
    strokeColor: '#F87171',
    fillColor: 'rgba(220, 38, 38, 0.5)',
    strokeWidth: 4,
    zIndex: 3,
  },
  parking: {
    strokeColor: '#4ADE80',
    fillColor: 'rgba(74, 222, 128, 0.35)',
    strokeWidth: 2,
    zIndex: 4,
  },
} as const;

export const spacing = {
  xs: 5,
  sm: 10,
  md: 15,
  lg: 20,
  xl: 30,
  gutter: 20,
} as const;

export const radii = {sm: 10, md: 15, lg: 20, xl: 30, full: 999} as const;

export const sizes = {
  touchTarget: 44,
  control: 55,
  header: 56,
  tabBar: 70,
  tabBarDisc: 60,
  /** Height by which the centre disc rises above the tab bar. */
  tabBarDiscOverhang: 24,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const opacities = {pressed: 0.7, disabled: 0.45} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  floating: '0 4px 14px rgba(2, 5, 26, 0.45)',
} as const;

/** Android resolves a font family by file name, iOS by PostScript name; both match these. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
} as const;

export const typography = {
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  captionStrong: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 21},
  rowTitle: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 24},
  heading: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  title: {fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 31},
  largeTitle: {fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 36},
  timer: {fontFamily: fonts.semiBold, fontSize: 48, lineHeight: 64},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
