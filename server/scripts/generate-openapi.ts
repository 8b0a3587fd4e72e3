import { writeFile } from 'node:fs/promises';
import { createApi } from '../src/api.js';
import { loadConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { testEnvironment } from '../test/support/environment.js';

const { endpoints } = createApi(createDependencies(loadConfig(testEnvironment)));
const document = createOpenApiDocument(endpoints);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
