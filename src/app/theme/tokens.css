/* One weight, at under half the bytes of the variable font. The range stops browsers faking a bold. */
@font-face {
  font-family: Newsreader;
  font-weight: 400 700;
  font-display: swap;
  src: url('@fontsource/newsreader/files/newsreader-latin-500-normal.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Newsreader;
  font-weight: 400 700;
  font-display: swap;
  src: url('@fontsource/newsreader/files/newsreader-latin-ext-500-normal.woff2') format('woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-02BA, U+1E00-1E9F;
}

:root {
  color-scheme: light dark;

  --hd-ground: #f5efe3;
  --hd-surface: #fdfaf3;
  --hd-sunken: #eae1cf;
  --hd-line: #d9cdb6;
  --hd-ink: #232b35;
  --hd-ink-soft: #555e69;
  --hd-accent: #a8431f;
  --hd-on-accent: #ffffff;
  --hd-good: #2c6350;
  --hd-caution: #7d5407;
  --hd-danger: #a3262a;

  --hd-serif: Newsreader, 'Times New Roman', 'Liberation Serif', serif;
  /* Named before system-ui, which on Linux is often a face too wide for a phone's column. */
  --hd-sans:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, 'Noto Sans', Arial, system-ui, sans-serif;

  --hd-radius: 6px;
  --hd-arch: 999px 999px 0 0;
  --hd-shadow: 0 1px 2px rgb(20 16 8 / 18%), 0 4px 14px rgb(20 16 8 / 14%);
  --hd-gutter: 16px;
  --hd-motion: 160ms;

  /* Capacitor injects --safe-area-inset-* on Android, whose older WebViews report no env(). */
  --hd-safe-top: var(--safe-area-inset-top, env(safe-area-inset-top, 0px));
  --hd-safe-right: var(--safe-area-inset-right, env(safe-area-inset-right, 0px));
  --hd-safe-bottom: var(--safe-area-inset-bottom, env(safe-area-inset-bottom, 0px));
  --hd-safe-left: var(--safe-area-inset-left, env(safe-area-inset-left, 0px));
}

@media (prefers-color-scheme: dark) {
  :root {
    --hd-ground: #17191d;
    --hd-surface: #212429;
    --hd-sunken: #2c3037;
    --hd-line: #3b4049;
    --hd-ink: #efe8da;
    --hd-ink-soft: #b2ada2;
    --hd-accent: #ee9672;
    --hd-on-accent: #25120a;
    --hd-good: #86c7ab;
    --hd-caution: #e5bb67;
    --hd-danger: #f4958f;
    --hd-shadow: 0 0 0 1px var(--hd-line), 0 4px 14px rgb(0 0 0 / 45%);
  }
}

@media (width >= 600px) {
  :root {
    --hd-gutter: 24px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}
