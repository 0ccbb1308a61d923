export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { xs: 3, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const BORDER_WIDTH = { thin: 1, regular: 2, thick: 3, edge: 4 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;

export const ICON_SIZE = { xs: 14, sm: 18, md: 24, lg: 28, xl: 40 } as const;

export const AVATAR_SIZE = { sm: 32, md: 44, lg: 64 } as const;

export const SIZE = {
  touchTarget: 48,
  button: 54,
  buttonShadow: 4,
  field: 50,
  multilineField: 88,
  chip: 40,
  checkBox: 30,
  row: 56,
  progressBar: 8,
  dot: 12,
  sheetHandle: 40,
  swipeAction: 104,
  tabBar: 64,
  /** Height above the bottom safe area that the tab bar or a footer with a hint occupies. */
  toastClearance: 108,
  maxDialogWidth: 400,
  gridColumn: 78,
  gridNameColumn: 124,
  qrCode: 200,
} as const;

export const DURATION_MS = {
  transition: 200,
  doubleTap: 350,
  confetti: 1800,
  toast: 4000,
  longToast: 8000,
  /** Added to a toast with an action, which a screen reader reaches last. */
  screenReaderToastExtension: 52_000,
} as const;
