import {LIVE_UNAUTHORIZED, SECOND_MS} from '@doctor-companion/domain';
import type {WebSocket} from 'ws';
import {sessionOfToken} from '../accounts/accessTokens';
import type {Api} from './api';
import {loggable} from './errorReplies';
import {ApiError} from './errors';

export const MAX_LIVE_MESSAGE_BYTES = 1024;
const TOKEN_WAIT_MS = 10 * SECOND_MS;
const HEARTBEAT_MS = 25 * SECOND_MS;
const SERVER_FAULT = 1011;

/**
 * Announces the provider's revision after each write and at each heartbeat.
 * Every announcement checks the session again; the token need only be fresh
 * when it is first presented.
 */
async function follow(api: Api, socket: WebSocket, token: string) {
  const {services} = api;
  const {providerId, temporary} = await sessionOfToken(services, token);
  if (temporary || socket.readyState !== socket.OPEN) {
    return socket.close(LIVE_UNAUTHORIZED);
  }

  const announce = () =>
    sessionOfToken(services, token, {evenIfStale: true}).then(
      ({revision}) => socket.send(JSON.stringify({revision})),
      error => closeFor(api, socket, error),
    );

  let answered = true;
  socket.on('pong', () => (answered = true));
  const heartbeat = setInterval(() => {
    if (!answered) {
      return socket.terminate();
    }
    answered = false;
    socket.ping();
    announce();
  }, HEARTBEAT_MS).unref();

  services.feed.on(providerId, announce);
  socket.once('close', () => {
    clearInterval(heartbeat);
    services.feed.off(providerId, announce);
  });
  await announce();
}

function closeFor(api: Api, socket: WebSocket, error: unknown) {
  if (error instanceof ApiError) {
    return socket.close(LIVE_UNAUTHORIZED);
  }
  api.log.error(loggable(error), 'live feed failed');
  socket.close(SERVER_FAULT);
}

export function liveRoute(api: Api) {
  // Open, because a browser's WebSocket cannot send a header and a URL is no
  // place for a token. The token is the first message instead.
  api.get(
    '/live',
    {
      websocket: true,
      config: {access: 'open'},
      schema: {
        summary:
          'WebSocket: send the access token, then hear each new revision',
      },
    },
    socket => {
      const wait = setTimeout(
        () => socket.close(LIVE_UNAUTHORIZED),
        TOKEN_WAIT_MS,
      );
      socket.once('close', () => clearTimeout(wait));
      socket.once('message', token => {
        clearTimeout(wait);
        follow(api, socket, String(token)).catch(error =>
          closeFor(api, socket, error),
        );
      });
    },
  );
}
