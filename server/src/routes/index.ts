import { accountsRoutes } from './accounts';
import { billsRoutes } from './bills';
import { diniyahRoutes } from './diniyah';
import { erasureRoutes } from './erasure';
import { homeRoutes } from './home';
import { mediaRoutes } from './media';
import { memorisationRoutes } from './memorisation';
import { operationsRoutes } from './operations';
import { permitsRoutes } from './permits';
import { pocketRoutes } from './pocket';
import { recapsRoutes } from './recaps';
import { rosterImportRoutes } from './rosterImport';
import { safekeepingRoutes } from './safekeeping';
import { schoolRoutes } from './school';
import { studentsRoutes } from './students';
import type { Route } from './route';

export const ROUTES: Route[] = [
  ...memorisationRoutes,
  ...homeRoutes,
  ...accountsRoutes,
  ...schoolRoutes,
  ...studentsRoutes,
  ...mediaRoutes,
  ...billsRoutes,
  ...permitsRoutes,
  ...pocketRoutes,
  ...diniyahRoutes,
  ...safekeepingRoutes,
  ...recapsRoutes,
  ...erasureRoutes,
  ...rosterImportRoutes,
  ...operationsRoutes,
];
