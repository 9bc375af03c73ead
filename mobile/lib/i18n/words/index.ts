import { billsRefusals, billsWords } from './bills';
import { commonRefusals, commonWords } from './common';
import { memorisationRefusals, memorisationWords } from './memorisation';
import { operationsRefusals, operationsWords } from './operations';
import { permitsRefusals, permitsWords } from './permits';
import { plainRefusals, plainWords } from './plain';
import { rosterImportRefusals, rosterImportWords } from './rosterImport';
import { settingsRefusals, settingsWords } from './settings';

export const WORDS = {
  ...commonWords,
  ...memorisationWords,
  ...billsWords,
  ...permitsWords,
  ...plainWords,
  ...settingsWords,
  ...rosterImportWords,
  ...operationsWords,
};

export const INDONESIAN_REFUSALS: Partial<Record<string, string>> = {
  ...commonRefusals,
  ...memorisationRefusals,
  ...billsRefusals,
  ...permitsRefusals,
  ...plainRefusals,
  ...settingsRefusals,
  ...rosterImportRefusals,
  ...operationsRefusals,
};
