import type { ZodType, ZodTypeDef } from 'zod/v3';

import { PlaylistRequestError } from '@/domain/playlists/playlist-errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type BodySchema<Body> = ZodType<Body, ZodTypeDef, unknown>;

export type HttpResponse = { status: number; body: Uint8Array };

/** On Android, Expo's `arrayBuffer` resolves with the bytes received so far after an abort or a dropped connection. */
async function readCompleteBody(response: Response, signal: AbortSignal): Promise<Uint8Array> {
  const body = new Uint8Array(await response.arrayBuffer());
  const expectedLength = response.headers.has('content-encoding') ? 0 : Number(response.headers.get('content-length'));
  if (signal.aborted || body.length < expectedLength) {
    throw new Error(`the body ended early at byteCount=${body.length}`);
  }
  return body;
}

/** Resolves for every status code. `timeoutMs` covers the body too, so a stalled download ends. */
export async function sendRequest(url: string, init: RequestInit, timeoutMs: number): Promise<HttpResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, credentials: 'omit', signal: controller.signal });
    return { status: response.status, body: await readCompleteBody(response, controller.signal) };
  } catch (error) {
    throw controller.signal.aborted
      ? new PlaylistRequestError('timeout', `url=${url} exceeded timeoutMs=${timeoutMs}`)
      : new PlaylistRequestError('offline', `url=${url} is unreachable: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** `null` when the body is not JSON or does not match `schema`. */
export function parseJsonBody<Body>({ body }: HttpResponse, schema: BodySchema<Body>): Body | null {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch {
    return null;
  }
}

export function requireJsonBody<Body>(response: HttpResponse, schema: BodySchema<Body>): Body {
  const body = parseJsonBody(response, schema);
  if (body === null) {
    throw new PlaylistRequestError(
      'unexpectedResponse',
      `the body of status=${response.status} does not match its schema`,
    );
  }
  return body;
}
