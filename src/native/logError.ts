/** Writes a handled failure to the device log. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}

/** Runs an action that has no caller to report to. Logs its failure and never rejects. */
export async function runLogged(operation: string, action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    logError(operation, error);
  }
}
