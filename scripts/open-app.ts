export async function openInBrowser(address: string): Promise<void> {
  console.log(`Glucose Log is at ${address} (Ctrl+C stops it)`);
  if (process.env.BROWSER === 'none') return;
  const { default: open } = await import('open');
  // With no desktop, the printed address is all there is to give.
  await open(address).catch(() => undefined);
}
