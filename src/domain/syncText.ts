/** "1 change", "3 changes". */
export function formatChangeCount(count: number): string {
  return `${count} ${count === 1 ? 'change' : 'changes'}`;
}
