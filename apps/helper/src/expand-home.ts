export function expandHome(path: string, home: string): string {
  return path.replace(/^~(?=\/|$)/, () => home)
}
