export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share === 'function') {
    // Closing the share sheet rejects, and is no failure.
    await Promise.allSettled([navigator.share({ title, url })]);
    return 'shared';
  }
  const { setStringAsync } = await import('expo-clipboard');
  await setStringAsync(url);
  return 'copied';
}
