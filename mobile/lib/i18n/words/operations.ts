import type { operationsProblems } from '@pondok/core';
import type { Refusals, Words } from '../types';

export const operationsWords = {
  'backup.failed': ['The last backup failed.', 'Pencadangan terakhir gagal.'],
  'backup.stale': [
    'There has been no backup for over two days.',
    'Sudah lebih dari dua hari data tidak dicadangkan.',
  ],
  'backup.newest': ['The newest is from {{when}}.', 'Cadangan terbaru dibuat {{when}}.'],
  'backup.advice': ['Tell whoever looks after the server.', 'Beri tahu pengelola server.'],
} satisfies Words;

export const operationsRefusals: Refusals<typeof operationsProblems> = {
  https_required: 'Server ini hanya melayani lewat HTTPS',
};
