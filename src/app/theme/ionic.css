:root {
  --ion-font-family: var(--hd-sans);
  --ion-background-color: var(--hd-ground);
  --ion-text-color: var(--hd-ink);
  --ion-border-color: var(--hd-line);
  --ion-color-primary: var(--hd-accent);
  --ion-color-primary-contrast: var(--hd-on-accent);
}

ion-icon {
  flex: none;
}

ion-modal.hd-modal {
  --background: var(--hd-surface);
  --width: 100%;
  --max-width: 32rem;
  --height: auto;
  --border-radius: 16px 16px 0 0;
  align-items: flex-end;
}

ion-modal.hd-modal.sheet > .ion-page {
  position: relative;
  contain: content;
}
ion-modal.hd-modal.tall {
  --height: min(48rem, 100% - var(--hd-safe-top) - 24px);
  --max-width: 44rem;
}
ion-modal.hd-modal.screen {
  --height: 100%;
  --max-width: none;
  --border-radius: 0;
}

@media (width >= 600px) {
  ion-modal.hd-modal {
    --border-radius: var(--hd-radius);
    align-items: center;
  }
}

ion-toast {
  --ion-safe-area-bottom: 0px;
  height: max(9rem, 100% - max(var(--hd-docked), var(--hd-safe-bottom)));
  --background: var(--hd-ink);
  --color: var(--hd-ground);
  --button-color: var(--hd-ground);
  --border-radius: var(--hd-radius);
  --max-width: 30rem;
  font-size: 0.9375rem;
}

ion-toast::part(button) {
  min-height: 44px;
  font-weight: 650;
  letter-spacing: 0;
  text-decoration: underline;
  text-transform: none;
}
