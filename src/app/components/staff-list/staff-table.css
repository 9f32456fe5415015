/* For the table inside an `hd-staff-list`. */
.hd-table :is(th, td) {
  padding-block: 4px;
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
.hd-table .hd-caption {
  overflow-wrap: anywhere;
}
.whole {
  white-space: nowrap;
}
.hd-table .hd-name {
  font-size: 1.0625rem;
}
.hd-table th > .hd-row {
  gap: 12px;
  padding-block: 4px;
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
