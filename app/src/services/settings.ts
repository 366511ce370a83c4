import Config from 'react-native-config';

/** The server's address, from `.env` at build time. */
export const API_URL = (Config.API_URL ?? '').replace(/\/+$/, '');

/** The phone applies the user's text size by itself. */
export const TYPE_SCALE = 1;
