body {
  background: var(--hd-ground);
  color: var(--hd-ink);
  font: 1rem / 1.45 var(--hd-sans);
}

/* iOS hands the reader's text size to the page only through this keyword. */
@supports (font: -apple-system-body) and (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

:where(h1, h2, h3, h4, p, figure, dl, dd, blockquote) {
  margin: 0;
}
:where(h1, h2, h3) {
  font-family: var(--hd-serif);
  font-weight: 500;
  line-height: 1.2;
}
:where(a) {
  color: var(--hd-accent);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.18em;
}
:where(img, svg) {
  vertical-align: middle;
}
:focus-visible {
  outline: 2px solid var(--hd-accent);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible:is(h1, h2, [role='main'], main) {
  outline: none;
}
[hidden] {
  display: none !important;
}
::selection {
  background: color-mix(in srgb, var(--hd-accent) 25%, transparent);
}

.hd-title {
  font: 500 min(2rem, 12vw) / 1.1 var(--hd-serif);
  letter-spacing: -0.015em;
  text-wrap: balance;
}
.hd-heading {
  font: 500 min(1.375rem, 10vw) / 1.2 var(--hd-serif);
  letter-spacing: -0.005em;
}
.hd-name {
  font: 500 1.1875rem / 1.2 var(--hd-serif);
}
.hd-eyebrow {
  color: var(--hd-ink-soft);
  font: 600 0.6875rem / 1.45 var(--hd-sans);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.hd-caption {
  color: var(--hd-ink-soft);
  font-size: 0.8125rem;
}
.hd-caption a:not(.hd-button) {
  color: inherit;
}
.hd-soft {
  color: var(--hd-ink-soft);
}
.hd-prose {
  /* About 66 characters: `ch` is the zero's width, well above the average letter's. */
  max-width: 33em;
  font-size: 1.0625rem;
  line-height: 1.6;
}
.hd-prose > * + * {
  margin-top: 0.8em;
}
.hd-prose > :is(h2, h3):not(:first-child) {
  margin-top: 1.5em;
}

.accent {
  --tone: var(--hd-accent);
}
.good {
  --tone: var(--hd-good);
}
.caution {
  --tone: var(--hd-caution);
}
.danger {
  --tone: var(--hd-danger);
}

.hd-badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: var(--hd-radius);
  background: color-mix(in srgb, var(--tone, var(--hd-ink-soft)) 11%, var(--hd-surface));
  color: var(--tone, var(--hd-ink-soft));
  font: 600 0.75rem / 1.5 var(--hd-sans);
}

.hd-note {
  padding: 12px;
  border-radius: var(--hd-radius);
  background: color-mix(in srgb, var(--tone, var(--hd-surface)) 12%, var(--hd-surface));
  box-shadow: inset 0 0 0 1px var(--hd-line);
  font-size: 0.9375rem;
}
.hd-note:has(> ion-icon) {
  display: flex;
  align-items: flex-start;
  gap: 10px;
}
.hd-note > ion-icon {
  margin-top: 0.05em;
  color: var(--tone, var(--hd-ink-soft));
  font-size: 1.25rem;
}
.hd-note > ion-icon + * {
  flex: 1;
  min-width: 0;
}
.hd-note.danger {
  color: var(--hd-danger);
}

.hd-visually-hidden {
  position: absolute !important;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
