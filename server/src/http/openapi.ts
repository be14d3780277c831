import type { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { errorSchema } from './errorSchema.ts';
import type { Route } from './route.ts';

function describeJson(schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { 'application/json': { schema } } };
}

function describeOperation({ summary, isPublic, params, query, body, response }: Route): ZodOpenApiOperationObject {
  const successResponse = response
    ? { 200: { description: 'Success', ...describeJson(response) } }
    : { 204: { description: 'Success' } };
  return {
    summary,
    security: isPublic ? [] : [{ session: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, ...describeJson(body) },
    responses: { ...successResponse, default: { description: 'Failure', ...describeJson(errorSchema) } },
  } as ZodOpenApiOperationObject;
}

/** `schemas` adds components that no route refers to. */
export function createOpenApiDocument(
  routes: Route[],
  schemas: Record<string, z.ZodType>,
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const pathTemplate = route.path.replace(/:(\w+)/g, '{$1}');
    paths[pathTemplate] = { ...paths[pathTemplate], [route.method]: describeOperation(route) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Dupla API', version: '1.0.0' },
      components: { schemas, securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    {
      // A schema shared by a request and a response is then one component, not an input and an output variant.
      override: ({ jsonSchema }) => {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
}
