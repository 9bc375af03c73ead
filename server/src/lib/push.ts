import type { PushGateway, PushMessage } from '@pondok/core';

/** The server's side of the gateway. A vendor's version would send to the token's device. */
export interface PushSender extends PushGateway {
  send(token: string | null, message: PushMessage): Promise<void>;
}

/** Logs each message and hands it to the handlers in this process. Phones poll the inbox. */
export function localPushGateway(log: (line: string) => void): PushSender {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: async () => null,
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async send(_token, message) {
      log(`push ${message.item.kind} ${message.item.id} x${message.count}`);
      for (const handler of handlers) handler(message);
    },
  };
}
