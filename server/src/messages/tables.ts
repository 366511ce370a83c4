import type {Message, Thread} from '@doctor-companion/domain';

export interface ThreadRow extends Omit<Thread, 'lastMessageAt'> {
  lastMessageAt: number;
  lastSenderRole: Message['senderRole'];
}

export interface MessageRow extends Omit<Message, 'sentAt' | 'pending'> {
  providerId: string;
  sentAt: number;
}

export interface MessageTables {
  threads: ThreadRow;
  messages: MessageRow;
}
