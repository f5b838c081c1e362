export type StatusTone = 'neutral' | 'info' | 'warning' | 'success' | 'danger' | 'queued';

export type Gradient = readonly [string, string, ...string[]];

export interface ThemePalette {
  background: Gradient;
  surface: string;
  surfaceInput: string;
  surfaceSelected: string;
  tabBar: string;
  border: string;
  borderInput: string;
  divider: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  accent: string;
  accentText: string;
  progressFill: string;
  status: Record<StatusTone, { text: string; fill: string }>;
  categoryColors: readonly string[];
}

export const DARK_PALETTE: ThemePalette = {
  background: ['#1A1A2E', '#16213E', '#0F172A'],
  surface: '#222548',
  surfaceInput: '#2D3154',
  surfaceSelected: '#3A2F73',
  tabBar: '#1A1A2E',
  border: '#42367C',
  borderInput: '#8781BD',
  text: '#FFFFFF',
  textSecondary: '#D1D5DB',
  textMuted: '#AEB4C4',
  accent: '#8B5CF6',
  accentText: '#BBA5FD',
  progressFill: '#A78BFA',
  status: {
    neutral: { text: '#D1D5DB', fill: '#363A55' },
    info: { text: '#93C5FD', fill: '#1F3763' },
    warning: { text: '#FCD34D', fill: '#4A3A26' },
    success: { text: '#6EE7B7', fill: '#17443F' },
    danger: { text: '#FCA5A5', fill: '#4F2739' },
    queued: { text: '#F9A8D4', fill: '#4C2650' },
  },
  categoryColors: ['#A78BFA', '#2DD4BF', '#FB923C', '#60A5FA', '#F472B6', '#BEF264'],
  divider: '#363A5E',
};

export const LIGHT_PALETTE: ThemePalette = {
  background: ['#F7F5FF', '#F1F2FC', '#EEF2F9'],
  surface: '#FFFFFF',
  surfaceInput: '#F5F3FF',
  surfaceSelected: '#E9E2FE',
  tabBar: '#FFFFFF',
  border: '#DDD6FE',
  borderInput: '#7F77A8',
  text: '#1A1A2E',
  textSecondary: '#374151',
  textMuted: '#565E70',
  accent: '#7C3AED',
  accentText: '#6D28D9',
  progressFill: '#7C3AED',
  status: {
    neutral: { text: '#374151', fill: '#E5E7EB' },
    info: { text: '#1D4ED8', fill: '#DBEAFE' },
    warning: { text: '#92400E', fill: '#FEF3C7' },
    success: { text: '#065F46', fill: '#D1FAE5' },
    danger: { text: '#B91C1C', fill: '#FEE2E2' },
    queued: { text: '#9D174D', fill: '#FCE7F3' },
  },
  categoryColors: ['#7C3AED', '#0B8A7E', '#D4510A', '#1D6FD8', '#DB2777', '#58850D'],
  divider: '#E9E6F7',
};

export const GRADIENTS = {
  header: ['#7C3AED', '#BE185D', '#C2410C'],
  headerCompact: ['#6D28D9', '#A21CAF'],
  primaryButton: ['#7C3AED', '#9333EA'],
  approveButton: ['#047857', '#065F46'],
  dangerButton: ['#DC2626', '#B91C1C'],
  signIn: ['#1A1A2E', '#16213E', '#4C1D95'],
} satisfies Record<string, Gradient>;

export const ON_GRADIENT_COLOR = '#FFFFFF';

export const OVERLAYS = {
  headerOverlay: '#00000033',
  headerTrack: '#FFFFFF4D',
  backdrop: '#00000080',
};

export const GLOW_SHADOW = '0 6px 16px #7C3AED47';

export const LOGO_COLORS = {
  violet: '#8B5CF6',
  pink: '#EC4899',
  white: '#FFFFFF',
  orange: '#F97316',
};

/** Work packages and cost categories take these colours in turn. */
export function getChartColor(palette: ThemePalette, index: number): string {
  return palette.categoryColors[index % palette.categoryColors.length] ?? palette.accent;
}
