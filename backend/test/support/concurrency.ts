/** Sends the requests at once, and counts the outcomes by error code, or as `ok`. */
export async function countOutcomes(
  requestCount: number,
  sendRequest: (index: number) => Promise<unknown>,
) {
  const results = await Promise.allSettled(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts: Record<string, number> = {};
  for (const result of results) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
