import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/** Converts column names once for a result instead of for each row, and leaves JSON values alone. */
export class ColumnCasePlugin extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({
      name,
      key: this.camelCase(name),
    }));
    // Copying an object that has every key is faster than adding the keys one by one.
    const emptyRow = Object.fromEntries(columns.map(({ key }) => [key, null]));
    const rows = result.rows.map((row) => {
      const convertedRow: UnknownRow = { ...emptyRow };
      for (const { name, key } of columns) convertedRow[key] = row[name];
      return convertedRow;
    });
    return { ...result, rows };
  }
}
