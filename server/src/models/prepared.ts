import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './store';

const SLOT = '\0';

/**
 * A query on a hot path, built once for each engine in place of once for each request.
 * `build` must only pass its arguments on as values: it sees stand-ins, not the real ones.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const standIns = new Proxy({}, { get: (_, name) => SLOT + String(name) }) as Args;
  const byEngine = new Map<unknown, { query: CompiledQuery<Row>; names: (keyof Args | false)[] }>();
  return async (db, args) => {
    const engine = db.getExecutor().adapter.constructor;
    if (!byEngine.has(engine)) {
      const query = build(db, standIns).compile();
      const names = query.parameters.map(
        (value) => typeof value === 'string' && value[0] === SLOT && (value.slice(1) as keyof Args),
      );
      byEngine.set(engine, { query, names });
    }
    const { query, names } = byEngine.get(engine)!;
    const parameters = names.map((name, index) => (name ? args[name] : query.parameters[index]));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
