import { createOpenApiDocument } from '../src/http/openapi.ts';
import { clientFrameSchema, serverFrameSchema } from '../src/realtime/frames.ts';
import { routes } from '../src/routes.ts';

const document = createOpenApiDocument(routes, { ClientFrame: clientFrameSchema, ServerFrame: serverFrameSchema });
console.log(JSON.stringify(document, null, 2));
