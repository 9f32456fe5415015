:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}
:where(fieldset) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
:where(legend) {
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}
:where(summary) {
  cursor: pointer;
}

.hd-button,
.hd-icon-button,
.hd-chip,
.hd-segment > * {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  border: 1px solid transparent;
  border-radius: var(--hd-radius);
  background: none;
  color: var(--hd-ink);
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  user-select: none;
  transition: background-color var(--hd-motion);
}

.hd-button {
  max-width: 100%;
  min-height: 48px;
  padding: 8px 18px;
  border-color: var(--hd-ink-soft);
  font-weight: 600;
}
.hd-button > ion-icon {
  font-size: 1.25em;
}
.hd-button.small {
  min-height: 44px;
  padding-inline: 12px;
  font-size: 0.9375rem;
}
.hd-button.block {
  display: flex;
  width: 100%;
}
.hd-button.plain {
  min-height: 44px;
  padding-inline: 8px;
  border-color: transparent;
  color: var(--hd-accent);
}
.hd-button.danger {
  color: var(--hd-danger);
}
.hd-button.danger:not(.plain) {
  border-color: var(--hd-danger);
}
.hd-button.primary {
  --fill: var(--hd-accent);
  border-color: var(--fill);
  background: var(--fill);
  color: var(--hd-on-accent);
}
.hd-button.primary.danger {
  --fill: var(--hd-danger);
}

/* Lines a plain button's text up with the text above it. */
.hd-button.flush {
  justify-content: flex-start;
  margin-inline: -9px;
  text-align: start;
}

.hd-icon-button {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 0;
  font-size: 22px;
}
.hd-icon-button.hd-float {
  background: var(--hd-surface);
}

.hd-chips {
  display: flex;
  gap: 8px;
  margin: -4px;
  padding: 4px;
  overflow-x: auto;
  scroll-padding-inline: 30%;
  scrollbar-width: none;
}
.hd-chips.wrap {
  flex-wrap: wrap;
}
.hd-chip {
  flex: none;
  gap: 6px;
  max-width: 100%;
  padding: 4px 14px;
  border-color: var(--hd-line);
  background: var(--hd-surface);
  font-size: 0.875rem;
  font-weight: 550;
}

.hd-segment {
  display: inline-flex;
  flex-wrap: wrap;
  max-width: 100%;
  border-radius: var(--hd-radius);
  background: var(--hd-surface);
  box-shadow: inset 0 0 0 1px var(--hd-line);
}
.hd-segment > * {
  flex: 1 1 auto;
  min-width: 44px;
  padding: 4px 14px;
  font-size: 0.875rem;
  font-weight: 550;
}

@media (hover: hover) {
  :is(.hd-button, .hd-icon-button, .hd-chip):hover {
    background: var(--hd-sunken);
  }
  .hd-button.primary:hover {
    background: color-mix(in srgb, var(--fill) 88%, var(--hd-ink));
  }
}

:is(.hd-button, .hd-icon-button, .hd-chip, .hd-segment > *):active {
  background: var(--hd-line);
}
.hd-button.primary:active {
  background: color-mix(in srgb, var(--fill) 72%, var(--hd-ink));
}

:is(.hd-chip, .hd-segment > *):is(
  [aria-pressed='true'],
  [aria-selected='true'],
  [aria-current='page'],
  :has(:checked)
) {
  border-color: var(--hd-ink);
  background: var(--hd-ink);
  color: var(--hd-ground);
}
.hd-chip:has(:focus-visible) {
  outline: 2px solid var(--hd-accent);
  outline-offset: 2px;
}

:is(.hd-button, .hd-icon-button, .hd-chip):is(:disabled, [aria-disabled='true']) {
  opacity: 0.5;
  cursor: default;
}

:where(
  input:not([type='checkbox'], [type='radio'], [type='range'], [type='file']),
  select,
  textarea
) {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--hd-ink-soft);
  border-radius: var(--hd-radius);
  background: var(--hd-surface);
  outline-offset: -1px;
}
/* The browser's own arrow touches the border. Forced colours drop gradients, so they keep it. */
@media (forced-colors: none) {
  :where(select) {
    appearance: none;
    padding-right: 32px;
    background:
      linear-gradient(45deg, transparent 50%, currentColor 50%) right 17px center / 5px 5px
        no-repeat,
      linear-gradient(135deg, currentColor 50%, transparent 50%) right 12px center / 5px 5px
        no-repeat,
      var(--hd-surface);
  }
}
:where(textarea) {
  display: block;
  resize: vertical;
}
:is(input, select, textarea):focus-visible:not([type='checkbox'], [type='radio']) {
  outline-offset: -1px;
}
:is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--hd-danger);
  outline-color: var(--hd-danger);
}
::placeholder {
  color: var(--hd-ink-soft);
  opacity: 1;
}
:where([type='checkbox'], [type='radio']) {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--hd-accent);
}

.hd-choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-block: 4px;
  cursor: pointer;
}

:where(progress) {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--hd-line);
  appearance: none;
}
::-webkit-progress-bar {
  background: var(--hd-line);
}
::-webkit-progress-value {
  background: var(--tone, var(--hd-accent));
}
::-moz-progress-bar {
  background: var(--tone, var(--hd-accent));
}
