import {LocalPushChannel} from './LocalPushChannel';
import type {PushChannel} from './PushChannel';

/** A real channel is plugged in here. */
export const pushChannel: PushChannel = new LocalPushChannel();
