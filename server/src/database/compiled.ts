import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables';

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * For the few queries on the path of every clock-in, where building the SQL costs more than running it. `build` runs once
 * for each engine, and must hand each of its values straight to the query, whose shape may not depend on them.
 */
export function compiledOnce<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();
  const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(String(name)) }) as Values;
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    let query = byEngine.get(adapter);
    if (!query) byEngine.set(adapter, (query = build(db, placeholders).compile()));
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
