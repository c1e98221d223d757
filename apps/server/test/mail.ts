/** The mail that has reached an address, newest first. Queued mail arrives with `site.runJobs()`. */
export async function inbox(site, address) {
  const response = await fetch(`${site.url}/dev/mail?to=${encodeURIComponent(address)}`, {
    headers: { accept: 'application/json' },
  });
  if (!response.ok) throw new Error(`The web inbox answered ${response.status}`);
  return (await response.json()).items;
}
