import {
  ACCOUNTS_PER_CALL,
  api,
  MAX_UPLOAD_BYTES,
  type AccountSlip,
  type RosterImportResult,
} from '@pondok/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { serverUrl } from '../device/address';
import { pickDocument, type PickedDocument } from '../device/documents';
import { ApiError, request } from '../http';
import { useLanguage } from '../i18n';
import { download, showChange, useAction } from './hooks';

export interface RosterAttempt extends PickedDocument {
  result?: RosterImportResult;
  /** Why the file as a whole was refused. */
  error?: unknown;
  isSaved?: boolean;
}

interface RosterImport {
  attempt: RosterAttempt | undefined;
  choose: () => Promise<void>;
  save: () => Promise<void>;
}

async function preview({ file }: PickedDocument): Promise<RosterImportResult> {
  if (file.size > MAX_UPLOAD_BYTES) throw new ApiError(413, 'too_large');
  return request(api.importRoster, { file, query: { preview: true } });
}

export function useRosterImport(): RosterImport {
  const [attempt, setAttempt] = useState<RosterAttempt>();
  const { mutateAsync: importRoster } = useAction(api.importRoster);
  return {
    attempt,
    async choose() {
      const picked = await pickDocument();
      if (!picked) return;
      // So that the earlier file cannot be saved while this one is being read.
      setAttempt(picked);
      const outcome = await preview(picked).then(
        (result) => ({ result }),
        (error) => ({ error }),
      );
      setAttempt({ ...picked, ...outcome });
    },
    async save() {
      const result = await importRoster({ file: attempt!.file });
      setAttempt({ ...attempt!, result, isSaved: result.errorCount === 0 });
    },
  };
}

/** Slips live only here, in memory: their passwords are never cached on the device. */
export interface SlipRun {
  slips: AccountSlip[];
  /** How many the server has answered for. */
  sent: number;
  skippedNames: string[];
}

export interface AccountSlips {
  run: SlipRun | undefined;
  start: (classGroup: string | undefined) => Promise<void>;
  print: () => Promise<void>;
  /** Goes on from where it last stopped. */
  activate: () => Promise<void>;
  finish: () => void;
}

export function useAccountSlips(): AccountSlips {
  const [run, setRun] = useState<SlipRun>();
  const client = useQueryClient();
  const language = useLanguage();
  const print = (slips: AccountSlip[]): Promise<void> =>
    download(api.printSlips, { body: { slips, language, address: serverUrl() } });
  return {
    run,
    print: () => print(run!.slips),
    finish: () => setRun(undefined),
    async start(classGroup) {
      const { slips } = await request(api.draftSlips, { body: { classGroup } });
      if (slips.length === 0) return showChange(client);
      await print(slips);
      setRun({ slips, sent: 0, skippedNames: [] });
    },
    async activate() {
      let { sent, skippedNames } = run!;
      while (sent < run!.slips.length) {
        const slips = run!.slips.slice(sent, sent + ACCOUNTS_PER_CALL);
        const { skipped } = await request(api.openStudentAccounts, { body: { slips } });
        sent += slips.length;
        skippedNames = [...skippedNames, ...skipped.map(({ fullName }) => fullName)];
        setRun({ ...run!, sent, skippedNames });
      }
      showChange(client);
    },
  };
}
