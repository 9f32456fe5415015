import type { CertifiedTexts } from '../../../models/certified.model';
import type { Instant } from './columns';

export interface CertifiedTables {
  contentDrafts: {
    placeId: string;
    version: number;
    texts: CertifiedTexts | null;
    editorId: string | null;
    savedAt: Instant;
  };
  contentRevisions: {
    placeId: string;
    number: number;
    texts: CertifiedTexts;
    authorId: string | null;
    authorityName: string;
    restores: number | null;
    createdAt: Instant;
  };
}
