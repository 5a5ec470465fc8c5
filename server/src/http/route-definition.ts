import type { Readable } from 'node:stream';

import type { z } from 'zod';

import type { Role } from '../lib/enums.ts';
import type { CurrentKiosk, CurrentUser } from './authentication.ts';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RouteDefinition {
  operationId: string;
  /** A `'kiosk'` route takes only a kiosk's token, and every other route refuses one. */
  roles: readonly Role[] | 'kiosk' | 'public';
  /** For a write to a Professional feature: a school on Standard gets 403 `PLAN_UPGRADE_REQUIRED`. */
  isProfessional?: boolean;
  /** Any other write by the principal of a closed school gets 403 `SCHOOL_CLOSED`. */
  isAllowedWhenClosed?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Makes the request multipart, with a `file` part beside the fields of `body`. */
  maxUploadBytes?: number;
  /** The schema of a JSON response, or `'file'`. A route without it answers 204. */
  response?: z.ZodType | 'file';
  /** For a JSON response that is the same for every caller until a restart. It is validated and serialised once. */
  isResponseConstant?: boolean;
}

export interface Operation extends RouteDefinition {
  method: HttpMethod;
  path: string;
}

export interface FileResponse {
  content: Buffer;
  contentType: string;
  fileName?: string;
}

/** A file that is too large to hold in memory. */
export interface StreamResponse extends Omit<FileResponse, 'content'> {
  content: Readable;
}

type ParsedInput<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteContext<Definition extends RouteDefinition> {
  user: Definition['roles'] extends readonly Role[] ? CurrentUser : undefined;
  kiosk: Definition['roles'] extends 'kiosk' ? CurrentKiosk : undefined;
  params: ParsedInput<Definition['params']>;
  query: ParsedInput<Definition['query']>;
  body: ParsedInput<Definition['body']>;
  file: Definition['maxUploadBytes'] extends number ? Buffer : undefined;
  ipAddress: string;
}

type RouteResult<Response> = Response extends z.ZodType
  ? z.input<Response> | Promise<z.input<Response>>
  : Response extends 'file'
    ? Promise<FileResponse | StreamResponse>
    : Promise<void>;

export type RouteHandler<Definition extends RouteDefinition> = (
  context: RouteContext<Definition>,
) => RouteResult<Definition['response']>;
