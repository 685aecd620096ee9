import type { BrowserContext } from '@playwright/test';

const EXPECTED_MESSAGES = [
  // Chromium logs each refused or simulated-to-fail request. A 500 is never expected.
  /^Failed to load resource: .*(status of (4\d\d|503)|ERR_INTERNET_DISCONNECTED)/,
  /^WebSocket connection to .*ERR_INTERNET_DISCONNECTED/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  // The bottom sheet's browser build logs this when a list inside it unmounts.
  /^could not find scrollable ref!/,
];

/** Appends each console error, console warning and uncaught exception to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) =>
    problems.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    const text = message.text();
    if (!EXPECTED_MESSAGES.some((pattern) => pattern.test(text))) problems.push(text);
  });
}
