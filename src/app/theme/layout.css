.hd-stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.hd-stack.tight {
  gap: 8px;
}
.hd-cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

/* Buttons that end a form or a sheet: they share the width, and wrap when the text is large. */
.hd-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.hd-actions > * {
  flex: 1 1 auto;
}

.hd-section {
  display: block;
  margin-top: 32px;
}
.hd-section > .hd-heading {
  margin-bottom: 8px;
}

.hd-list {
  margin: 0;
  padding: 0;
  list-style: none;
}
.hd-list > * {
  border-bottom: 1px solid var(--hd-line);
}
.hd-list > :last-child {
  border-bottom: 0;
}

.hd-row {
  display: flex;
  align-items: center;
  gap: 16px;
  width: 100%;
  min-height: 52px;
  padding: 12px 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
}
.hd-row > ion-icon {
  color: var(--hd-ink-soft);
  font-size: 22px;
}
.hd-row > .grow {
  flex: 1;
  min-width: 0;
}
.hd-row > .grow > * {
  display: block;
}
:is(a, button).hd-row {
  cursor: pointer;
}
:is(a, button).hd-row:active {
  background: var(--hd-sunken);
  box-shadow:
    -8px 0 var(--hd-sunken),
    8px 0 var(--hd-sunken);
}

.hd-panel {
  padding: 16px;
  border: 1px solid var(--hd-line);
  border-radius: var(--hd-radius);
  background: var(--hd-surface);
}
.hd-float {
  border-radius: var(--hd-radius);
  background: var(--hd-surface);
  box-shadow: var(--hd-shadow);
}

/* With large text a table outgrows a phone, and then scrolls sideways by itself. */
@media (width < 992px) {
  hd-workspace :has(> .hd-table) {
    overflow-x: auto;
  }
}

.hd-table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}
.hd-table :is(th, td) {
  padding: 10px 12px 10px 0;
  border-bottom: 1px solid var(--hd-line);
  text-align: start;
}
.hd-table thead th {
  color: var(--hd-ink-soft);
  font-size: 0.8125rem;
  font-weight: 600;
}

.hd-skeleton {
  display: block;
  min-height: 10px;
  border-radius: 3px;
  background: var(--hd-sunken);
  animation: hd-breathe 1s ease-in-out infinite alternate;
}

@keyframes hd-breathe {
  to {
    opacity: 0.55;
  }
}

@media (hover: hover) {
  :is(a, button).hd-row:hover {
    background: var(--hd-surface);
    box-shadow:
      -8px 0 var(--hd-surface),
      8px 0 var(--hd-surface);
  }
}
