import {errorBodySchema} from '@doctor-companion/domain';
import axios from 'axios';
import type {z} from 'zod';
import {correctClock} from '../clock';
import {RequestFailure} from './failure';

const TIMEOUT_MS = 15_000;

/** A request as the modules in `api/` describe it. */
export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
  /** Only a reply of this shape counts as ours. */
  reply: z.ZodType<Reply>;
  /** Sent as the Idempotency-Key. */
  clientId?: string;
}

export interface Answer<Reply> {
  reply: Reply;
  /** The stored reply to an earlier try, which may be out of date. */
  replayed: boolean;
}

export type Transport = <Reply>(
  request: ApiRequest<Reply>,
  accessToken?: string,
) => Promise<Answer<Reply>>;

/** The app's one axios client. It throws nothing but `RequestFailure`. */
export function createTransport(baseURL: string): Transport {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  return async ({reply: schema, clientId, ...request}, accessToken) => {
    const sentAt = Date.now();
    const {status, data, headers} = await http
      .request<unknown>({
        ...request,
        // Without a body, axios and Android each pick a content type of their own.
        data: request.data ?? (request.method === 'POST' ? {} : undefined),
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': clientId,
        },
      })
      .catch(() => {
        // Not passed on: axios's error holds the request, password and all.
        throw new RequestFailure('offline');
      });
    if (status >= 500) {
      throw new RequestFailure('fault', status);
    }

    const accepted = status < 300 ? schema.safeParse(data) : undefined;
    const refusal =
      status >= 400 ? errorBodySchema.safeParse(data).data : undefined;
    if (!accepted?.success && !refusal) {
      throw new RequestFailure('offline');
    }
    correctClock(String(headers.date), Date.now() - sentAt);
    if (!accepted?.success) {
      throw new RequestFailure(
        'refused',
        status,
        refusal,
        Number(headers['retry-after'] ?? 0),
      );
    }
    return {
      reply: accepted.data,
      replayed: headers['idempotent-replay'] === 'true',
    };
  };
}
