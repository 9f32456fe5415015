.hd-note {
  margin-bottom: 16px;
}

.sighting {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
hd-sighting-photo {
  --photo-height: clamp(140px, 25vh, 300px);
  margin-top: -12px;
}
[data-step='where'] hd-sighting-photo {
  --photo-height: 42vh;
}
[data-step='pin'] hd-sighting-photo {
  --photo-height: 96px;
}

@media (width >= 992px) {
  .sighting {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
    align-items: start;
    gap: 48px;
  }
  .sighting[data-step] hd-sighting-photo {
    --photo-height: min(58vh, 520px);
    position: sticky;
    top: 16px;
    margin-top: 0;
  }
  .hd-actions {
    width: calc(50% - 24px);
    margin-left: auto;
  }
}
