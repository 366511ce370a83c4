import {
  messageSchema,
  threadSchema,
  type NewThread,
} from '@doctor-companion/domain';
import {list, post} from './requests';

export const threadsRequest = () => list('/threads', threadSchema);

export const messagesRequest = (threadId: string, cursor?: string) =>
  list(`/threads/${threadId}/messages`, messageSchema, {cursor, limit: 50});

export const sendMessageRequest = (threadId: string, text: string) =>
  post(`/threads/${threadId}/messages`, messageSchema, {text});

export const startThreadRequest = (fields: NewThread) =>
  post('/threads', threadSchema, fields);

export const readThreadRequest = (id: string) =>
  post(`/threads/${id}/read`, threadSchema);
