import { Injectable, inject } from '@angular/core';
import type { AreaChoice } from '../../models/area.model';
import { SheetService } from '../sheet.service';

@Injectable({ providedIn: 'root' })
export class AreaOfferService {
  private readonly sheets = inject(SheetService);

  /** Opens the sheet that gives an area's size and downloads it. The name may be empty. */
  async offer(choice: AreaChoice): Promise<void> {
    const { AreaSheetComponent } = await import('../../components/area-sheet/area-sheet.component');
    await this.sheets.open(AreaSheetComponent, { choice });
  }
}
