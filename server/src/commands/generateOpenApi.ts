import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../http/openApi';
import { routes } from '../modules';

await writeFile('openapi.json', `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
