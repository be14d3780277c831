export interface PushMessage {
  title: string;
  body: string;
  /** The app route that the message opens, such as `/invites`. */
  path: string;
}

export interface PushSender {
  sendPush(pushToken: string, message: PushMessage): Promise<void>;
}
