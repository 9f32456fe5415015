@let photos = place().photos;
<div class="top">
  <p aria-live="polite">
    @if (photos.length > 1) {
      {{ 'photos.position' | translate: { index: index() + 1, total: photos.length } }}
    }
  </p>
  <button
    type="button"
    class="hd-icon-button"
    aria-haspopup="dialog"
    [attr.aria-label]="'menu.open' | translate"
    (click)="openMenu()"
  >
    <ion-icon [icon]="icons.ellipsisHorizontal" aria-hidden="true" />
  </button>
  <button
    type="button"
    class="hd-icon-button"
    [attr.aria-label]="(zoomed() ? 'photos.zoomOut' : 'photos.zoomIn') | translate"
    (click)="toggleZoom(row)"
  >
    <ion-icon [icon]="zoomed() ? icons.remove : icons.add" aria-hidden="true" />
  </button>
  <button
    type="button"
    class="hd-icon-button"
    [attr.aria-label]="'common.close' | translate"
    (click)="sheets.close()"
  >
    <ion-icon [icon]="icons.close" aria-hidden="true" />
  </button>
</div>
<div
  #row
  class="row"
  hdSlides
  [class.zoomed]="zoomed()"
  [(index)]="index"
  (dblclick)="toggleZoom(row, $event)"
>
  @for (slide of photos; track slide.id) {
    @let current = $index === index();
    <div class="slide" [class.current]="current" [tabindex]="current ? 0 : -1">
      @if ($index >= index() - 1 && $index <= index() + 1) {
        @let hidden = place().status === 'hidden';
        <!-- The size that the page has already fetched shows first, and is all there is offline. -->
        <img alt="" [hdPicture]="resized(slide.url, 'medium')" [hdPrivate]="hidden" />
        <img
          #full
          class="full"
          [alt]="place() | placeName: locale()"
          [hdPicture]="slide.url"
          [hdPrivate]="hidden"
          (load)="full.style.opacity = '1'"
        />
      }
    </div>
  }
</div>
<div class="foot">
  @if (photo(); as shown) {
    <hd-photo-credit [photo]="shown" />
  }
  @if (photos.length > 1) {
    <button
      type="button"
      class="hd-icon-button"
      [attr.aria-label]="'photos.previous' | translate"
      (click)="zoomed.set(false); turn(-1)"
    >
      <ion-icon [icon]="icons.chevronBack" aria-hidden="true" />
    </button>
    <button
      type="button"
      class="hd-icon-button"
      [attr.aria-label]="'photos.next' | translate"
      (click)="zoomed.set(false); turn(1)"
    >
      <ion-icon [icon]="icons.chevronForward" aria-hidden="true" />
    </button>
  }
</div>
