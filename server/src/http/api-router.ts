import { pipeline } from 'node:stream';

import { type Request, type RequestHandler, type Response, Router } from 'express';
import type { z } from 'zod';

import type { Clock } from '../adapters/clock.ts';
import { computeSha256 } from '../lib/hash.ts';
import { assertProfessionalFeatures } from '../modules/plans/plan.ts';
import { assertSchoolOpen } from '../modules/schools/access.ts';
import type { Authenticator, Caller } from './authentication.ts';
import { ApiError } from './errors.ts';
import type {
  FileResponse,
  HttpMethod,
  Operation,
  RouteContext,
  RouteDefinition,
  RouteHandler,
  StreamResponse,
} from './route-definition.ts';
import { readUpload } from './upload.ts';
import { parseInput } from './validation.ts';

type RouteRegistrar = <const Definition extends RouteDefinition>(
  path: string,
  definition: Definition,
  handler: NoInfer<RouteHandler<Definition>>,
) => void;

/** Derives access control, validation, handler types and the OpenAPI entry of a route from one definition. */
export class ApiRouter {
  readonly operations: Operation[] = [];
  /** Express tries a router's paths one by one, so each first path segment has a router of its own. */
  private readonly routersBySegment = new Map<string | undefined, Router>();

  readonly get = this.createRegistrar('get');
  readonly post = this.createRegistrar('post');
  readonly put = this.createRegistrar('put');
  readonly patch = this.createRegistrar('patch');
  readonly delete = this.createRegistrar('delete');

  constructor(
    private readonly authenticateCaller: Authenticator,
    private readonly clock: Clock,
  ) {}

  readonly handleRequest: RequestHandler = (request, response, next) => {
    const router = this.routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };

  private createRegistrar(method: HttpMethod): RouteRegistrar {
    return (path, definition, handler) => {
      this.operations.push({ ...definition, method, path });
      const router = this.routersBySegment.get(getFirstSegment(path)) ?? Router();
      this.routersBySegment.set(getFirstSegment(path), router);
      router[method](path, async (request, response) => {
        const caller = await this.authorizeRequest(request, definition);
        const file = definition.maxUploadBytes && (await readUpload(request, response, definition.maxUploadBytes));
        const context = {
          user: caller?.user,
          kiosk: caller?.kiosk,
          file,
          params: definition.params && parseInput(definition.params, request.params),
          query: definition.query && parseInput(definition.query, request.query),
          body: definition.body && parseInput(definition.body, request.body ?? {}),
          ipAddress: request.ip ?? '',
        };
        const result: unknown = handler(context as RouteContext<typeof definition>);
        sendResult(response, definition, await result);
      });
    };
  }

  private async authorizeRequest(
    request: Request,
    { roles, operationId, isProfessional, isAllowedWhenClosed }: RouteDefinition,
  ): Promise<Caller | undefined> {
    if (roles === 'public') return undefined;
    const caller = await this.authenticateCaller(request.headers.authorization);
    if (![roles].flat().includes(caller.role)) {
      throw new ApiError('FORBIDDEN', `role=${caller.role} may not call operationId=${operationId}`);
    }
    if (request.method !== 'GET' && !isAllowedWhenClosed) assertSchoolOpen(caller.school);
    if (isProfessional) assertProfessionalFeatures(caller.school, this.clock.getTime());
    return caller;
  }
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/')[1];
}

const constantResponses = new Map<string, { content: Buffer; etag: string }>();

function sendConstantJson(response: Response, operationId: string, schema: z.ZodType, result: unknown): void {
  let cachedResponse = constantResponses.get(operationId);
  if (!cachedResponse) {
    const text = JSON.stringify(schema.parse(result));
    cachedResponse = { content: Buffer.from(text), etag: `W/"${computeSha256(text)}"` };
    constantResponses.set(operationId, cachedResponse);
  }
  response.type('json').set('ETag', cachedResponse.etag).send(cachedResponse.content);
}

function sendResult(response: Response, definition: RouteDefinition, result: unknown): void {
  if (!definition.response) {
    response.status(204).end();
  } else if (definition.response === 'file') {
    const { content, contentType, fileName } = result as FileResponse | StreamResponse;
    if (fileName) response.attachment(fileName);
    response.type(contentType);
    if (Buffer.isBuffer(content)) {
      response.send(content);
    } else {
      // A failure destroys the connection, so the client cannot take a partial file for a whole one. The producer logs it.
      pipeline(content, response, () => undefined);
    }
  } else if (definition.isResponseConstant) {
    sendConstantJson(response, definition.operationId, definition.response, result);
  } else {
    // Parsing drops every field that the schema does not declare, such as `passwordHash`.
    response.json(definition.response.parse(result));
  }
}
