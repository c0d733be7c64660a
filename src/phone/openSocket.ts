/** React Native's WebSocket takes headers, which the standard type does not know. */
type PhoneWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, token: string): WebSocket {
  const Socket: PhoneWebSocket = WebSocket;
  return new Socket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
