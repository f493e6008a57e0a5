import {
  CamelCasePlugin,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
} from 'kysely';

// Names are camelCase here and snake_case in PostgreSQL. Kysely's plugin renames a query by
// copying it whole, which doubles the cost of building one. So it renames only the results,
// and the compiler renames the query as it writes it out.

class CamelCaseResults extends CamelCasePlugin {
  transformQuery({ node }: PluginTransformQueryArgs) {
    return node;
  }

  databaseNameOf(name: string): string {
    return this.snakeCase(name);
  }
}

export const camelCaseResults = new CamelCaseResults({
  maintainNestedObjectKeys: true,
});

export class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(camelCaseResults.databaseNameOf(name));
  }
}
