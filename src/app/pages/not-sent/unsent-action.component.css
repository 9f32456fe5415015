:host {
  display: flex;
  align-items: flex-start;
  gap: 14px;
  padding: 16px 0 8px;
}
.niche {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 58px;
  overflow: hidden;
  border-radius: var(--hd-arch);
  background: var(--hd-sunken);
  color: var(--hd-ink-soft);
}
.niche ion-icon {
  margin-top: 8px;
  font-size: 22px;
}
.niche img {
  width: 48px;
  height: 58px;
  object-fit: cover;
}
.what {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  min-width: 0;
  overflow-wrap: anywhere;
}
blockquote {
  margin-block: 4px;
  padding-left: 12px;
  border-left: 2px solid var(--hd-line);
  white-space: pre-wrap;
  user-select: text;
}
.why {
  margin-bottom: 4px;
  color: var(--tone);
  font-size: 0.9375rem;
}
.hd-panel {
  margin-bottom: 4px;
  padding: 0 12px;
}
.hd-button.plain:only-child {
  margin: -4px 0 0 -9px;
}
