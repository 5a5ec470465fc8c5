import type { AxiosRequestConfig } from 'axios';

import { httpClient } from './http-client';
import { revalidateLatestResponse } from './revalidation';
import type { paths } from './types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathWith<M extends Method> = { [Path in keyof paths]: paths[Path][M] extends object ? Path : never }[keyof paths];

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;
type BodyOf<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };
type ResponseOf<Operation> = Operation extends { responses: { 200: { content: { 'application/json': infer Body } } } }
  ? Body
  : undefined;

interface RequestInput {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  config?: Pick<AxiosRequestConfig, 'headers' | 'timeout'>;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

const FILE_TIMEOUT_MS = 120_000;

function buildRequestConfig(pathTemplate: string, { path, query, body, config }: RequestInput): AxiosRequestConfig {
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(path?.[name] ?? ''));
  return { url, params: query, data: body, ...(body instanceof FormData && { timeout: FILE_TIMEOUT_MS }), ...config };
}

/** Sends a request whose parameters, body and response are typed by the server's OpenAPI file. */
export async function sendRequest<M extends Method, Path extends PathWith<M>>(
  method: M,
  pathTemplate: Path,
  input: RequestInput & ParametersOf<paths[Path][M]> & BodyOf<paths[Path][M]>,
): Promise<ResponseOf<paths[Path][M]>> {
  const response = await httpClient.request<ResponseOf<paths[Path][M]>>({
    method,
    ...buildRequestConfig(pathTemplate, input),
  });
  return response.data;
}

/** A GET that costs only a 304 while the resource is unchanged. The response stays in memory until sign-out. */
export function revalidateResource<Path extends PathWith<'get'>>(
  pathTemplate: Path,
  input: RequestInput & ParametersOf<paths[Path]['get']>,
): Promise<ResponseOf<paths[Path]['get']>> {
  return revalidateLatestResponse(buildRequestConfig(pathTemplate, input));
}

export async function downloadFile<Path extends PathWith<'get'>>(
  pathTemplate: Path,
  input: RequestInput & ParametersOf<paths[Path]['get']>,
): Promise<ArrayBuffer> {
  const response = await httpClient.request<ArrayBuffer>({
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
    ...buildRequestConfig(pathTemplate, input),
  });
  return response.data;
}
