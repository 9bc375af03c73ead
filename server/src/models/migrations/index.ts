import type { Migration } from 'kysely';
import { bills } from './bills';
import { diniyah } from './diniyah';
import { foundation } from './foundation';
import { media } from './media';
import { operations } from './operations';
import { permits } from './permits';
import { pocket } from './pocket';
import { safekeeping } from './safekeeping';
import { studentIndexes } from './studentIndexes';

/** Applied in the order of their names. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-foundation': foundation,
  '002-media': media,
  '003-bills': bills,
  '004-permits': permits,
  '005-pocket': pocket,
  '006-diniyah': diniyah,
  '007-safekeeping': safekeeping,
  '008-operations': operations,
  '009-student-indexes': studentIndexes,
};
