/** The colours that a pad or a lane can take. Black text has a contrast of over 4.5 on each. */
export const PAD_COLORS = {
  red: '#FF453A',
  orange: '#FF9500',
  yellow: '#F5C400',
  lime: '#94D82D',
  green: '#30D158',
  teal: '#00C7BE',
  cyan: '#32ADE6',
  blue: '#3D8BFF',
  indigo: '#7D7AFF',
  purple: '#BF5AF2',
  pink: '#FF4F9A',
  brown: '#B8956A',
} as const;
