import { Injectable, inject } from '@angular/core';
import type { Candidate, Identification } from '../../models/discovery.model';
import type { Position } from '../../models/position.model';
import { ApiService } from './api.service';

@Injectable({ providedIn: 'root' })
export class RecognitionService {
  private readonly api = inject(ApiService);

  /** The places around a position that the photo shows, likeliest first; usually one or none. */
  async recognise(photo: Blob, { lat, lng }: Position, signal: AbortSignal): Promise<Candidate[]> {
    const { items, matchId, otherMatchIds } = await this.api.upload<Identification>(
      '/api/identifications',
      await lighten(photo),
      { fields: { lat, lng }, open: true, signal },
    );
    return [matchId, ...otherMatchIds].flatMap((id) => items.filter((item) => item.id === id));
  }
}

/** The server looks at 0.4 megapixels, so more would only slow the upload in the street. */
const SENT_PIXELS = 700_000;
const SENT_QUALITY = 0.85;

async function lighten(photo: Blob): Promise<Blob> {
  if (typeof OffscreenCanvas === 'undefined') return photo;
  const bitmap = await createImageBitmap(photo);
  try {
    const zoom = Math.sqrt(SENT_PIXELS / (bitmap.width * bitmap.height));
    if (zoom >= 1) return photo;
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * zoom),
      Math.ceil(bitmap.height * zoom),
    );
    const context = canvas.getContext('2d');
    if (!context) return photo;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: SENT_QUALITY });
  } finally {
    bitmap.close();
  }
}
