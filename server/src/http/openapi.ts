import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { ERROR_STATUSES, FIELD_ERROR_CODES } from './errors.ts';
import type { Operation } from './route-definition.ts';

const binarySchema = z.string().meta({ format: 'binary' });

const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z
      .looseObject({
        fields: z.array(z.object({ path: z.string(), code: z.enum(FIELD_ERROR_CODES).meta({ id: 'FieldErrorCode' }) })),
        schools: z.array(z.object({ id: z.string(), name: z.string() })),
        resource: z.enum(['children', 'teachers']),
        limit: z.int(),
        canUpgrade: z.boolean(),
        missingSections: z.array(z.string()),
        rowNumber: z.int(),
      })
      .partial()
      .optional(),
  })
  .meta({ id: 'ErrorResponse' });

function describeRequestBody({ body, maxUploadBytes }: Operation): ZodOpenApiRequestBodyObject | undefined {
  if (maxUploadBytes) {
    const schema = z.object({ ...body?.shape, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccessResponse({ response }: Operation): ZodOpenApiResponsesObject {
  if (!response) return { 204: { description: 'No content' } };
  if (response === 'file') return { 200: { description: 'File', content: { '*/*': { schema: binarySchema } } } };
  return { 200: { description: 'Success', content: { 'application/json': { schema: response } } } };
}

function describeOperation(operation: Operation): ZodOpenApiOperationObject {
  return {
    operationId: operation.operationId,
    ...(operation.roles === 'public' ? { security: [] } : { 'x-roles': [operation.roles].flat() }),
    'x-professional': operation.isProfessional,
    requestParams: { path: operation.params ?? z.object(), query: operation.query ?? z.object() },
    requestBody: describeRequestBody(operation),
    responses: {
      ...describeSuccessResponse(operation),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(operations: Operation[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const operation of operations) {
    const path = operation.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [operation.method]: describeOperation(operation) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Dassie API', version: '1' },
      security: [{ bearerToken: [] }],
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
      paths,
    },
    {
      override: ({ jsonSchema }) => {
        // Zod repeats each format as a long regular expression.
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    },
  );
}
