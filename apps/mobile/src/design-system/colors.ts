const light = {
  background: '#EEF1F3',
  surface: '#FFFFFF',
  inset: '#E3E8EB',
  border: '#CBD3D8',
  text: '#14191C',
  textSecondary: '#3F4A51',
  textMuted: '#56636B',
  accent: '#006B66',
  onAccent: '#FFFFFF',
  success: '#1A6B2F',
  warning: '#845200',
  danger: '#B3261E',
  codeKeyword: '#6E3BB8',
  codeLiteral: '#0B54A8',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#121517',
  surface: '#1C2023',
  inset: '#0B0D0F',
  border: '#323A3F',
  text: '#EDF1F3',
  textSecondary: '#B4BFC5',
  textMuted: '#8F9BA3',
  accent: '#3FD0C3',
  onAccent: '#04211E',
  success: '#62D07F',
  warning: '#F0B54A',
  danger: '#FF8A80',
  codeKeyword: '#CDB0FF',
  codeLiteral: '#8FC4FF',
};

export const palettes = { light, dark };

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` ranges from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
