import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 700;

/** Polls `path`. While the server is down, the last response stays. */
export function usePanelQuery<Data>(path: string): Data | undefined {
  const [data, setData] = useState<Data>();
  useEffect(() => {
    const loadData = async () => {
      const response = await fetch(path).catch(() => null);
      if (response?.ok) setData((await response.json()) as Data);
    };
    const timer = setInterval(() => void loadData(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return data;
}
