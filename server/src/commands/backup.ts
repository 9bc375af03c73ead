import { existsSync, statSync } from 'node:fs';
import { writeBackup } from '../backups/archive';
import { addToBackupFolder } from '../backups/folder';
import type { Settings } from '../config/settings';
import { OperatorError } from '../lib/operatorError';
import { withExistingStore } from '../models/openStore';
import { createServices } from '../services';
import { typedPath } from './typedPath';

export function backup(settings: Settings, typed?: string): Promise<void> {
  return withExistingStore(settings, async (store) => {
    let file = typed && typedPath(typed);
    if (file && existsSync(file) && statSync(file).size > 0) {
      throw new OperatorError(`${file} exists. Name a new file.`);
    }
    if (file) await writeBackup(store, file);
    else file = await addToBackupFolder(createServices(settings, store));
    console.log(`Backed up to ${file}`);
  });
}
