/** Resolves in a later task, so that React can show a pending state. A microtask would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
