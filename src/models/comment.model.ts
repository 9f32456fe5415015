import type { PublicUser } from './user.model';

export const COMMENT_STATES = ['visible', 'hidden', 'deleted'] as const;
export type CommentState = (typeof COMMENT_STATES)[number];

export const COMMENT_LENGTH = { min: 1, max: 1000 } as const;

export interface PlaceComment {
  readonly id: string;
  readonly placeId: string;
  /** Null once the account is deleted. */
  readonly authorId: string | null;
  readonly author: PublicUser | null;
  /** Set when the author spoke for a heritage service. */
  readonly authorityName: string | null;
  readonly parentId: string | null;
  readonly text: string;
  readonly state: CommentState;
  readonly createdAt: string;
  /** Made up for the demo. */
  readonly sample: boolean;
}
