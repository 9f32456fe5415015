import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import {
  FormControl,
  FormGroup,
  ReactiveFormsModule,
  type ValidationErrors,
  type AbstractControl,
} from '@angular/forms';
import { RouterLink } from '@angular/router';
import { TranslatePipe } from '@ngx-translate/core';
import { DISPLAY_NAME_LENGTH } from '../../../models/user.model';
import { isReadableName } from '../../../utils/readable-name';
import { textLength } from '../../../utils/text-length';
import { FieldComponent } from '../../components/field/field.component';
import { PageComponent } from '../../components/page/page.component';
import type { HoldsUnsavedChanges } from '../../guards/unsaved.guard';
import { FileSaveService } from '../../services/file-save.service';
import { ProblemService } from '../../services/problem.service';
import { ProfileService } from '../../services/profile.service';
import { SessionService } from '../../services/session.service';
import { ToastService } from '../../services/toast.service';

function validateName({ value }: AbstractControl<string>): ValidationErrors | null {
  const { max } = DISPLAY_NAME_LENGTH;
  if (!value.trim()) return { required: true };
  if (textLength(value, max) > max) return { maxlength: { requiredLength: max } };
  return isReadableName(value) ? null : { message: 'account.name.unreadable' };
}

@Component({
  selector: 'hd-account',
  imports: [FieldComponent, PageComponent, ReactiveFormsModule, RouterLink, TranslatePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <hd-page [heading]="'account.title' | translate" back="/profile">
      <form class="hd-stack" [formGroup]="form" (ngSubmit)="saveName()">
        <hd-field
          [label]="'account.name.label' | translate"
          [hint]="'account.name.hint' | translate"
        >
          <input formControlName="displayName" autocomplete="nickname" enterkeyhint="done" />
        </hd-field>
        <button type="submit" class="hd-button primary" [disabled]="busy() === 'name'">
          {{ 'common.save' | translate }}
        </button>
      </form>

      <section class="hd-section">
        <h2 class="hd-heading">{{ 'account.data.title' | translate }}</h2>
        <p class="hd-soft">{{ 'account.data.message' | translate }}</p>
        <button
          type="button"
          class="hd-button block"
          [disabled]="busy() === 'data'"
          (click)="downloadData()"
        >
          {{ (busy() === 'data' ? 'account.data.preparing' : 'account.data.action') | translate }}
        </button>
      </section>

      <section class="hd-section">
        <h2 class="hd-heading">{{ 'account.leave.title' | translate }}</h2>
        <p class="hd-soft">{{ 'account.leave.message' | translate }}</p>
        <a class="hd-button danger block" routerLink="/profile/delete">{{
          'deletion.title' | translate
        }}</a>
      </section>
    </hd-page>
  `,
  styles: `
    section .hd-button {
      margin-top: 12px;
    }
  `,
})
export class AccountPage implements HoldsUnsavedChanges {
  private readonly files = inject(FileSaveService);
  private readonly problems = inject(ProblemService);
  private readonly profile = inject(ProfileService);
  private readonly toasts = inject(ToastService);
  private readonly me = inject(SessionService).me;

  protected readonly busy = signal<'name' | 'data' | undefined>(undefined);
  protected readonly form = new FormGroup({
    displayName: new FormControl(this.me()?.displayName ?? '', {
      nonNullable: true,
      validators: validateName,
    }),
  });

  hasUnsavedChanges(): boolean {
    const me = this.me();
    return me !== null && this.form.getRawValue().displayName.trim() !== me.displayName;
  }

  protected async saveName(): Promise<void> {
    this.form.markAllAsTouched();
    if (this.form.invalid) return;
    await this.run('name', async () => {
      await this.profile.change(this.form.getRawValue());
      this.toasts.show('account.name.saved');
    });
  }

  protected downloadData(): Promise<void> {
    return this.run('data', async () => {
      await this.files.save('heritage-discovery.zip', await this.profile.downloadData());
    });
  }

  private async run(task: 'name' | 'data', work: () => Promise<void>): Promise<void> {
    this.busy.set(task);
    try {
      await work();
    } catch (error) {
      this.problems.toast(error);
    } finally {
      this.busy.set(undefined);
    }
  }
}
