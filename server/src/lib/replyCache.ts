import { gzipSync } from 'node:zlib';
import { fingerprint } from './secrets';

// About 2 KB each: room for every student of a very large school.
const MAX_ENTRIES = 8000;

export function etagOf(json: string): string {
  return `W/"${fingerprint(json).slice(0, 22)}"`;
}

/** A reply already turned into JSON and compressed. */
export class Rendered<Value> {
  /** For the type checker only. */
  declare readonly of: Value;

  constructor(
    readonly etag: string,
    readonly gzipped: Buffer,
    /** At hand only when the reply has just been built. */
    readonly json?: string,
  ) {}
}

/** In one call with small tables: a stream, or larger tables, cost more to set up than a reply to compress. */
export function compress(json: string): Buffer {
  return gzipSync(json, { level: 3, windowBits: 13, memLevel: 6, chunkSize: 4096 });
}

/**
 * Keeps replies that are costly to build. The caller reads `version` from the database on each
 * request, after its access checks and before `build`, so no server ever answers with a stale one.
 */
export function replyCache<Value>(): (
  key: string,
  version: string,
  build: () => Promise<Value>,
) => Promise<Rendered<Value>> {
  const entries = new Map<string, { version: string; reply: Rendered<Value> }>();
  return async (key, version, build) => {
    const known = entries.get(key);
    if (known?.version === version) return known.reply;
    const json = JSON.stringify(await build());
    // Copied, since zlib's result holds on to a larger block.
    const gzipped = Buffer.from(new Uint8Array(compress(json)).buffer);
    const reply = new Rendered<Value>(etagOf(json), gzipped);
    entries.delete(key);
    entries.set(key, { version, reply });
    if (entries.size > MAX_ENTRIES) entries.delete(entries.keys().next().value!);
    return new Rendered(reply.etag, reply.gzipped, json);
  };
}
