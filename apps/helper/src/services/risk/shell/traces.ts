import type { Arg } from '../value'

const MAX_LINKS = 16

/** What earlier parts of a command left behind, for the later parts that use it. */
export class Traces {
  /** The content of files that were written or downloaded, by path. */
  readonly contents = new Map<string, Arg>()
  /** The last value given to each variable, in any scope. */
  readonly assignments = new Map<string, Arg>()
  private readonly links: [link: string, target: string][] = []

  link(link: string, target: string): void {
    if (this.links.unshift([link, target]) > MAX_LINKS) this.links.pop()
  }

  follow(path: string): string {
    const found = this.links.find(([link]) => `${path}/`.startsWith(`${link}/`))
    return found ? found[1] + path.slice(found[0].length) : path
  }
}
