import { createOpenApiDocument } from '../src/http/openapi.ts';
import { routes } from '../src/routes.ts';

console.log(JSON.stringify(createOpenApiDocument(routes), null, 2));
