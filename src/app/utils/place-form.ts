import { FormControl, FormGroup } from '@angular/forms';
import { COMMUNE_MAX_LENGTH } from '../../models/locality.model';
import {
  PLACE_DESCRIPTION_MAX_LENGTH,
  PLACE_NAME_LENGTH,
  type PlaceCategory,
} from '../../models/place.model';
import { textOfLength } from './validators';

export type PlaceForm = FormGroup<{
  name: FormControl<string>;
  category: FormControl<PlaceCategory>;
  description: FormControl<string>;
  commune: FormControl<string>;
}>;

export function textControl(length: { min?: number; max: number }): FormControl<string> {
  return new FormControl('', { nonNullable: true, validators: textOfLength(length) });
}

/** What adding a place and correcting it have in common. */
export function placeForm(): PlaceForm {
  return new FormGroup({
    name: textControl(PLACE_NAME_LENGTH),
    category: new FormControl<PlaceCategory>('building', { nonNullable: true }),
    description: textControl({ max: PLACE_DESCRIPTION_MAX_LENGTH }),
    commune: textControl({ max: COMMUNE_MAX_LENGTH }),
  });
}

/** Brings the first thing that is wrong into view, and under the keyboard's cursor. */
export function focusFirstError(form: HTMLElement): void {
  const wrong = form.querySelector<HTMLElement>('[data-invalid] button, :not(form).ng-invalid');
  wrong?.focus({ preventScroll: true });
  wrong?.scrollIntoView({ block: 'center' });
}
