/** "1,000" */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** "1 try", "4 tries" */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
