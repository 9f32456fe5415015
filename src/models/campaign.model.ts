export const CAMPAIGN_STATES = ['draft', 'active', 'closed'] as const;
export type CampaignState = (typeof CAMPAIGN_STATES)[number];

export interface Campaign {
  readonly id: string;
  readonly placeId: string;
  readonly title: string;
  readonly description: string;
  readonly targetEur: number;
  readonly raisedEur: number;
  /** A plain date: the last day to give. */
  readonly deadline: string;
  readonly externalUrl: string;
  readonly state: CampaignState;
  /** Made up for the demo. */
  readonly sample: boolean;
}
