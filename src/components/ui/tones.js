/** Background and foreground pairs that meet the contrast minimum in both themes. */
export const TONES = {
  accent: { backgroundClass: 'bg-accent', color: 'on-accent' },
  accentContainer: { backgroundClass: 'bg-accent-container', color: 'on-accent-container' },
  surface: { backgroundClass: 'bg-surface', color: 'text' },
  muted: { backgroundClass: 'bg-surface-muted', color: 'text' },
  inverse: { backgroundClass: 'bg-inverse', color: 'on-inverse' },
  hero: { backgroundClass: 'bg-hero-control', color: 'on-hero' },
  success: { backgroundClass: 'bg-success-container', color: 'success' },
  danger: { backgroundClass: 'bg-danger-container', color: 'danger' },
  plain: { backgroundClass: 'bg-transparent', color: 'text' },
};
