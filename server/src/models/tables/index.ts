import type { BillsTables } from './bills';
import type { DiniyahTables } from './diniyah';
import type { FoundationTables } from './foundation';
import type { MediaTables } from './media';
import type { OperationsTables } from './operations';
import type { PermitsTables } from './permits';
import type { PocketTables } from './pocket';
import type { SafekeepingTables } from './safekeeping';

export type Tables = FoundationTables &
  MediaTables &
  BillsTables &
  PermitsTables &
  PocketTables &
  DiniyahTables &
  SafekeepingTables &
  OperationsTables;
