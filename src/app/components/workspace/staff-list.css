/* For the staff pages that show a search box and filters over a table. */
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-bottom: 8px;
}
.filters > hd-search-box {
  flex: 1 1 15rem;
}
.filters > * {
  min-width: 0;
}
.hd-table :is(th, td) {
  padding-block: 2px;
}
.hd-table thead th {
  height: 44px;
}
.hd-table tbody th {
  font-weight: 400;
}
.hd-table tr > :last-child {
  padding-right: 0;
}
.hd-table .figure {
  text-align: end;
  white-space: nowrap;
}
.whole {
  white-space: nowrap;
}
.hd-table .hd-name {
  font-size: 1.0625rem;
}
.hd-table th > .hd-row {
  gap: 12px;
  padding-block: 6px;
  box-shadow: none;
}

@media (hover: hover) {
  .hd-table tbody tr:hover {
    background: var(--hd-surface);
  }
}

@media (width < 768px) {
  .wide {
    display: none;
  }
}
