interface Ticker {
  listeners: Set<() => void>;
  timer: ReturnType<typeof setInterval>;
}

const tickers = new Map<number, Ticker>();

function startTicker(stepMs: number): Ticker {
  const listeners = new Set<() => void>();
  return { listeners, timer: setInterval(() => listeners.forEach((listener) => listener()), stepMs) };
}

/** Listeners with the same step share a timer, so that they render together. Returns the function that stops it. */
export function onEachTick(stepMs: number, listener: () => void): () => void {
  const ticker = tickers.get(stepMs) ?? startTicker(stepMs);
  tickers.set(stepMs, ticker);
  ticker.listeners.add(listener);
  return () => {
    if (!ticker.listeners.delete(listener) || ticker.listeners.size > 0) return;
    clearInterval(ticker.timer);
    tickers.delete(stepMs);
  };
}
