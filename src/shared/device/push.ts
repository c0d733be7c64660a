/** `askable`: the system would show its prompt. `blocked`: only the phone's settings can allow it. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

export interface PushMessage {
  noticeId: string;
  title: string;
  body: string;
}

/** The phone's notifications. What to show, and when, is decided in `shared/push`. */
export interface PushGateway {
  /** Starts receiving pushes, also while the app is closed, as the phone that `token` names. */
  register(token: string): Promise<void>;
  /** Stops receiving pushes, and takes down all that are showing. */
  unregister(): Promise<void>;
  /** Tells the listener of each tap once, the one that started the app included. Returns how to stop. */
  onOpen(listener: (noticeId: string) => void): () => void;
  show(message: PushMessage): Promise<void>;
  /** One that is not showing is no error. */
  withdraw(noticeId: string): Promise<void>;
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
}
