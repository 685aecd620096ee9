import type { BrowserContext, ConsoleMessage, Page } from '@playwright/test';

type ExpectedMessage = { text: RegExp; url?: RegExp };

/** Only a test can disconnect the browser from servers on the loopback interface. */
const OFFLINE_REQUEST: ExpectedMessage = {
  text: /^(Failed to load resource|WebSocket connection to .* failed).*ERR_INTERNET_DISCONNECTED$/,
};

const expectedMessagesByContext = new WeakMap<BrowserContext, ExpectedMessage[]>();

/** Allows a console message that the test provokes, on this page's device only. */
export function allowConsoleMessage(page: Page, expected: ExpectedMessage): void {
  expectedMessagesByContext.get(page.context())?.push(expected);
}

function matchesMessage({ text, url }: ExpectedMessage, message: ConsoleMessage): boolean {
  return text.test(message.text()) && (!url || url.test(message.location().url));
}

/** Appends each uncaught exception and unexpected console error or warning to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  const expectedMessages = [OFFLINE_REQUEST];
  expectedMessagesByContext.set(context, expectedMessages);

  context.on('weberror', (webError) =>
    problems.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    if (expectedMessages.some((expected) => matchesMessage(expected, message))) return;
    problems.push(`${message.text()} (${message.location().url})`);
  });
}
