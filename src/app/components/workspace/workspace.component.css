:host {
  position: absolute;
  inset: 0;
  display: flex;
  background: var(--hd-ground);
}
.sheet {
  position: relative;
  flex: 1;
  min-width: 0;
}

.entry {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 4px 12px;
  color: var(--hd-ink-soft);
  font-size: 0.9375rem;
  font-weight: 550;
  line-height: 1.2;
  text-decoration: none;
  outline-offset: -2px;
}
.entry > ion-icon {
  font-size: 20px;
}
.entry[aria-current] {
  color: var(--hd-accent);
}
.entry:active {
  background: var(--hd-sunken);
}

.sections {
  position: relative;
  display: flex;
  margin: 0 calc(-1 * var(--hd-gutter)) -8px;
  padding-inline: calc(var(--hd-gutter) - 12px);
  overflow-x: auto;
  scrollbar-width: none;
}
.sections ion-icon {
  display: none;
}
.sections [aria-current] {
  box-shadow: inset 0 -2px var(--hd-accent);
}

.rail {
  display: none;
}

.territory {
  margin-bottom: 12px;
}
.territory > .hd-row {
  gap: 8px;
  width: fit-content;
  max-width: 100%;
  padding-block: 4px 0;
}
.territory .hd-title {
  min-width: 0;
  font: 500 min(2rem, 8vw) / 1.1 var(--hd-serif);
}

@media (width >= 992px) {
  .sections {
    display: none;
  }
  .rail {
    display: block;
    flex: none;
    width: min(14.5rem, 30%);
    padding: var(--hd-safe-top) 12px 24px max(12px, var(--hd-safe-left));
    overflow-y: auto;
    border-right: 1px solid var(--hd-line);
    background: var(--hd-surface);
  }
  .rail > p {
    margin: 24px 12px 8px;
  }
  .entry {
    border-radius: var(--hd-radius);
  }
  .entry:hover {
    background: var(--hd-ground);
  }
  .entry[aria-current] {
    background: color-mix(in srgb, var(--hd-accent) 10%, var(--hd-surface));
  }
}
