<hd-workspace [heading]="'admin.users.title' | translate">
  <div class="filters">
    <hd-search-box [label]="'admin.users.search' | translate" (searched)="text.set($event)" />
    <div class="hd-chips" role="group" [attr.aria-label]="'workspace.filter' | translate">
      @for (option of filters; track option) {
        <button
          type="button"
          class="hd-chip"
          [attr.aria-pressed]="filter() === option"
          (click)="filter.set(option)"
        >
          {{ 'admin.users.only.' + (option ?? 'all') | translate }}
        </button>
      }
    </div>
  </div>

  <hd-read-state [read]="accounts" />
  @if (accounts.items().length > 0) {
    <table class="hd-table">
      <thead>
        <tr>
          <th scope="col">{{ 'admin.users.account' | translate }}</th>
          <th scope="col">{{ 'admin.users.role' | translate }}</th>
          <th scope="col" class="wide">{{ 'admin.users.status' | translate }}</th>
          <th scope="col" class="wide figure">{{ 'admin.users.points' | translate }}</th>
          <th scope="col" class="wide figure">{{ 'admin.users.joined' | translate }}</th>
        </tr>
      </thead>
      <tbody>
        @for (account of accounts.items(); track account.id) {
          <tr>
            <th scope="row">
              <button type="button" class="hd-row" aria-haspopup="dialog" (click)="open(account)">
                <span class="grow">
                  <span class="hd-name">{{ account.displayName }}</span>
                  <span class="hd-caption">{{ account.email }}</span>
                </span>
              </button>
            </th>
            <td>
              <span class="whole">{{ 'role.' + account.role | translate }}</span>
              @if (account.suspended) {
                &ngsp;<span class="hd-badge danger whole">{{
                  'admin.users.suspended' | translate
                }}</span>
              }
              @if (account.role === 'professional') {
                <p class="hd-caption">
                  {{ territoriesOf(account) || ('admin.users.noTerritory' | translate) }}
                </p>
              }
            </td>
            <td class="wide">{{ 'status.' + account.status | translate }}</td>
            <td class="wide figure">{{ account.points | count: locale() }}</td>
            <td class="wide figure">{{ account.createdAt | localDate: locale() : 'short' }}</td>
          </tr>
        }
      </tbody>
    </table>
  } @else if (accounts.value()) {
    <hd-state
      state="empty"
      [icon]="icon"
      [heading]="'admin.users.none' | translate"
      [message]="'admin.users.noneMessage' | translate"
    />
  }
  <hd-more [list]="accounts" />
</hd-workspace>
