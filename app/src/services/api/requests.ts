import {MAX_PAGE_SIZE, pageOf} from '@doctor-companion/domain';
import type {z} from 'zod';
import type {ApiRequest} from '../http/transport';

export function get<Reply>(
  url: string,
  reply: z.ZodType<Reply>,
  params?: object,
): ApiRequest<Reply> {
  return {method: 'GET', url, reply, params};
}

/** A page of a list, as large as the server allows unless `params` says otherwise. */
export function list<Item>(
  url: string,
  item: z.ZodType<Item>,
  params?: object,
) {
  return get(url, pageOf(item), {limit: MAX_PAGE_SIZE, ...params});
}

const write =
  (method: 'POST' | 'PUT' | 'DELETE') =>
  <Reply>(
    url: string,
    reply: z.ZodType<Reply>,
    data?: object,
  ): ApiRequest<Reply> => ({
    method,
    url,
    reply,
    data,
  });

export const post = write('POST');
export const put = write('PUT');
export const remove = write('DELETE');
