import type { ColorName } from '../shared/theme';

/** The foreground and background pairs of badges, banners, avatars and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
