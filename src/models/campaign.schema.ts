import { z } from 'zod';
import { CAMPAIGN_STATES, type Campaign } from './campaign.model';

export const campaignSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  title: z.string(),
  description: z.string(),
  targetEur: z.number(),
  raisedEur: z.number(),
  deadline: z.string(),
  externalUrl: z.string(),
  state: z.enum(CAMPAIGN_STATES),
  sample: z.boolean(),
}) satisfies z.ZodType<Campaign>;
