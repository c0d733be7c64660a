/** Holds what arrives until the app listens, as a phone holds the share or tap that starts the app. */
export function createInbox<Item>() {
  let listener: ((item: Item) => void) | null = null;
  const waiting: Item[] = [];

  function deliver(item: Item) {
    if (listener) listener(item);
    else waiting.push(item);
  }

  function watch(given: (item: Item) => void) {
    listener = given;
    waiting.splice(0).forEach(deliver);
    return () => {
      listener = null;
    };
  }

  return { deliver, watch };
}
