import { promisify } from 'node:util';
import { check, MAX_UPLOAD_BYTES } from '@pondok/core';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';
import { Refusal } from '../lib/refusal';

const parseJson = promisify(express.json({ limit: '1mb', type: () => true }));
const parseUpload = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1000 } }).single(
    'file',
  ),
);

function unreadable(error: { status?: number; code?: string }): never {
  const tooLarge = error.status === 413 || error.code === 'LIMIT_FILE_SIZE';
  throw new Refusal(tooLarge ? 'too_large' : 'unreadable');
}

export function valid<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = check(schema, input);
  if (result.ok) return result.value;
  throw new Refusal(Object.values(result.fields)[0]!, result.fields);
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response).catch(unreadable);
  return request.body ?? {};
}

export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  await parseUpload(request, response).catch(unreadable);
  if (!request.file) throw Refusal.ofField('file', 'required');
  return request.file.buffer;
}
