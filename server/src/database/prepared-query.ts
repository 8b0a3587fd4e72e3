import { type Compilable, type CompiledQuery, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from './connection.js';

/** Returns the placeholder for one of the values that each execution passes. */
export type Bind<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/** A value, or the placeholder or column that supplies it. */
export type Operand<Value> = Value | RawBuilder<Value>;

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

const statementNames = new Map<string, string>();

/** Returns the name under which connections prepare `sqlText`, if it came from `prepareQuery`. */
export function getStatementName(sqlText: string): string | undefined {
  return statementNames.get(sqlText);
}

/**
 * Returns a function that runs a frequent read. Building and planning such a query take longer than
 * executing it, so `buildQuery` runs once and each connection keeps a prepared statement.
 * Name every column: a prepared `select *` fails after a migration adds one.
 */
export function prepareQuery<Values, Row>(
  buildQuery: (database: Database, bind: Bind<Values>) => Compilable<Row>,
): (database: Database, values: Values) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;

  function compileQuery(database: Database): CompiledQuery<Row> {
    const query = buildQuery(database, (name) => sql`${new Placeholder<Values>(name)}`).compile();
    if (!statementNames.has(query.sql)) {
      statementNames.set(query.sql, `statement_${statementNames.size}`);
    }
    return query;
  }

  return async (database, values) => {
    compiledQuery ??= compileQuery(database);
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}

/** The subquery hides the length of `values`, which would make PostgreSQL plan each execution. */
export function isAnyOf(
  column: string,
  values: Operand<unknown[]>,
  columnType: 'uuid' | 'integer' | 'text' = 'uuid',
): RawBuilder<SqlBool> {
  const arrayType = sql.raw(`${columnType}[]`);
  return sql`${sql.ref(column)} = any((select ${values}::${arrayType})::${arrayType})`;
}
