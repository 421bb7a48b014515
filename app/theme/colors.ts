const sharedColors = {
  /** Text and icons on any `*Fill` colour, on an own bubble and on the call gradient. */
  onFill: '#FFFFFF',
  primaryFill: '#206FCB',
  dangerFill: '#D13131',
  successFill: '#367D39',
  guideFill: '#0B7570',
  ownBubble: '#6A3DE8',
  ownBubbleDetail: '#E1D9FA',
  ownBubbleInset: '#5429C9',
  ownBubbleTrack: '#A98FF2',
  readTick: '#8CF0FF',
  lamp: '#FFC857',
  photoBackdrop: '#000000',
  callGradientStart: '#2B1B6B',
  callGradientEnd: '#0F1B3D',
  callControl: '#3D3F73',
  callDetail: '#CFCBEE',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#F6F6F9',
  card: '#FFFFFF',
  border: '#E6E6F0',
  /** Switch tracks, progress tracks and unplayed waveform bars. */
  track: '#C4C4D6',
  partnerBubble: '#F1F1F6',
  backdrop: 'rgba(20, 20, 40, 0.5)',
  text: '#2C2C47',
  textSecondary: '#686882',
  primaryText: '#1E69C0',
  primaryTint: '#EAF2FC',
  dangerText: '#C92C2C',
  dangerTint: '#FDF0F0',
  successText: '#327535',
  successTint: '#EBF6EC',
  warningText: '#9A5C00',
  warningTint: '#FFF5DF',
  guideText: '#0A6560',
  guideTint: '#E0F5F2',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

export const darkColors: Palette = {
  ...sharedColors,
  background: '#1A1A2E',
  surface: '#16213E',
  card: '#0F3460',
  border: '#2A2A3E',
  track: '#5A6790',
  partnerBubble: '#0F3460',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#FFFFFF',
  textSecondary: '#B0B3C7',
  primaryText: '#6FA8EA',
  primaryTint: '#14264C',
  dangerText: '#F58582',
  dangerTint: '#3D2233',
  successText: '#66BB6A',
  successTint: '#1B3530',
  warningText: '#FFA726',
  warningTint: '#392E28',
  guideText: '#7FE0D6',
  guideTint: '#113B41',
};

export const AVATAR_COLORS = [
  '#206FCB',
  '#6A3DE8',
  '#B8367A',
  '#B5501A',
  '#367D39',
  '#8A4FA8',
  '#4A5AC4',
  '#96610A',
];

/** A tone has a `Text` and a `Tint` colour. */
export type Tone = 'primary' | 'danger' | 'success' | 'warning' | 'guide';
