/** For entry points: closes the server on SIGTERM or Ctrl-C, or says in one line why it can't start. */
export async function runUntilStopped(
  start: () => Promise<{ close(): Promise<void> }>,
): Promise<void> {
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const server = await start().catch((error) => {
    const [reason] = error.message.split('\n');
    process.stderr.write(`Pinweek can't start. ${reason}\n`);
    process.exit(1);
  });
  await stopSignal;
  await server.close();
}
