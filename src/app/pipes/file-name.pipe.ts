import { Pipe, type PipeTransform } from '@angular/core';

/** Lets a long file name wrap between its words, which underscores would otherwise join. */
@Pipe({ name: 'fileName' })
export class FileNamePipe implements PipeTransform {
  transform(name: string): string {
    return name.replaceAll('_', '_\u200b');
  }
}
