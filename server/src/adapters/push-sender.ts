export interface PushSender {
  send(userId: string, title: string, body: string, refId: string): Promise<void>;
}
