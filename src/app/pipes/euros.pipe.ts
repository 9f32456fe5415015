import { Pipe, type PipeTransform } from '@angular/core';
import type { Locale } from '../../models/locale.model';
import { formatEuros } from '../utils/format';

@Pipe({ name: 'euros' })
export class EurosPipe implements PipeTransform {
  transform(euros: number, locale: Locale): string {
    return formatEuros(euros, locale);
  }
}
