import type { ValidatorFn } from '@angular/forms';
import { textLength } from '../../utils/text-length';

/** Counts as the server does: after trimming, and an emoji as one character. */
export function textValidator({ min = 0, max }: { min?: number; max: number }): ValidatorFn {
  return ({ value }) => {
    const length = textLength(String(value ?? ''), max);
    if (length > max) return { maxlength: { requiredLength: max } };
    if (length >= min) return null;
    return length === 0 ? { required: true } : { minlength: { requiredLength: min } };
  };
}
