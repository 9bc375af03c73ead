import { setImmediate } from 'node:timers/promises';
import { optionalText, type Page } from '@pondok/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../lib/refusal';

export interface PageRequest {
  limit: number;
  cursor?: string | undefined;
}

export interface PageOrder {
  /** Text columns, all selected, that together are unique: `['deposits.recordedAt', 'deposits.id']`. */
  by: string[];
  direction: 'asc' | 'desc';
}

function decodeCursor(cursor: string, length: number): string[] {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(optionalText(600)).length(length).parse(values);
  } catch {
    throw Refusal.ofField('cursor', 'bad_cursor');
  }
}

/** Pages by key, not by offset, so the last page of years of records costs what the first does. */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { by, direction }: PageOrder,
  { limit, cursor }: PageRequest,
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  let ordered = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const past = sql.raw(direction === 'asc' ? '>' : '<');
    const values = decodeCursor(cursor, by.length);
    ordered = ordered.where(sql<boolean>`(${sql.join(columns)}) ${past} (${sql.join(values)})`);
  }
  const items: Row[] = await ordered.limit(limit + 1).execute();
  if (items.length <= limit) return { items, nextCursor: null };
  items.pop();
  const last = items[limit - 1] as Record<string, unknown>;
  const key = by.map((column) => last[column.split('.').pop()!]);
  return { items, nextCursor: Buffer.from(JSON.stringify(key)).toString('base64url') };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

/** Every page of a list, for an export, letting other requests in between. */
export async function readEveryPage<Item>(
  read: (request: PageRequest) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ limit: 500, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
  return items;
}
