export const COLORS = {
  background: '#0B0B0C',
  backgroundClear: '#0B0B0C00',
  inset: '#121212',
  card: '#1E1E1E',
  border: '#2A2A2A',
  inputBorder: '#403F3F',
  controlBorder: '#767676',
  translucentFill: '#0B0B0CB8',
  translucentBorder: '#FFFFFF29',

  heading: '#FDF5E6',
  text: '#F2F2F2',
  secondary: '#D2D2D2',
  muted: '#A5A5A5',
  dim: '#4A4A4A',

  primary: '#FC6C14',
  primaryBorder: '#A84D0C',
  primaryHighlight: '#FFDBC5',
  accent: '#FE954A',
  iconTint: '#FFD5A9',
  selectedFill: '#3C3129',

  warning: '#FCA510',
  warningFill: '#382711',
  warningBorder: '#8F6210',
  danger: '#D9342B',
  dangerText: '#FF8A80',
  success: '#48B16E',

  black: '#000000',
  white: '#FFFFFF',
  warmWhite: '#FFD9A8',
  grayscaleTint: '#8090B0',
};

export const GRADIENTS = {
  brand: ['#FF6F02', '#FF7E85'],
  button: ['#FD8033', '#FE9A5C'],
  header: ['#0B0B0C', '#3A1119', '#A83A3A', '#FD753F'],
  cord: ['#FFFFFF00', '#FFFFFF59'],
  statusBarScrim: ['#0B0B0CB8', '#0B0B0C00'],
  fadeToBackground: ['#0B0B0C00', '#0B0B0C99', '#0B0B0C'],
  fadeToCard: ['#1E1E1E00', '#1E1E1E99', '#1E1E1E'],
  sideFade: [
    '#0B0B0C',
    '#0B0B0C73',
    '#0B0B0C00',
    '#0B0B0C00',
    '#0B0B0C73',
    '#0B0B0C',
  ],
};

// Each weight is its own family, so Android never synthesizes a bold face.
export const FONTS = {
  heading: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const MAX_TEXT_SCALE = 2;
// Above this, the label of a button or chip wraps on a 320-point screen.
export const MAX_CONTROL_TEXT_SCALE = 1.6;

export const SPACING = {tiny: 4, small: 8, gap: 12, margin: 16, large: 24};

export const RADII = {thumbnail: 10, card: 16, sheet: 24, round: 999};

export const SIZES = {
  touchTarget: 44,
  button: 56,
  header: 66,
  tabBar: 70,
  sessionBar: 62,
  maxContentWidth: 560,
};

export const OPACITY = {pressed: 0.65, disabled: 0.4};

const createSurface = (backgroundColor, borderColor) => ({
  backgroundColor,
  borderColor,
  borderWidth: 1,
});

export const SURFACES = {
  card: createSurface(COLORS.card, COLORS.border),
  inset: createSurface(COLORS.inset, COLORS.border),
  selected: createSurface(COLORS.selectedFill, COLORS.accent),
  translucent: createSurface(COLORS.translucentFill, COLORS.translucentBorder),
};

/** A decorative layer that fills its parent and receives no touches. */
export const OVERLAY = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  pointerEvents: 'none',
};

/** The content container of a screen's scroll view or list. */
export const SCREEN_CONTENT = {
  flexGrow: 1,
  paddingHorizontal: SPACING.margin,
  paddingBottom: SPACING.margin,
};
