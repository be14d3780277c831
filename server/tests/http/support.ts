import document from '../../openapi.json' with { type: 'json' };

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    parameters: operation.parameters ?? [],
    bodySchema: operation.requestBody?.content['application/json'].schema,
    responseSchema: operation.responses[200]?.content['application/json'].schema,
  })),
);

export function getComponentName(schema): string | undefined {
  return schema.$ref?.split('/').at(-1);
}

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[getComponentName(schema)] : schema;
}
