const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every word that is one slip away: a letter dropped, added, changed, or two swapped. */
export function slipsOf(word: string): Set<string> {
  const slips = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const head = word.slice(0, at);
    const [here, tail] = [word.charAt(at), word.slice(at + 1)];
    slips.add(head + tail).add(head + tail.charAt(0) + here + tail.slice(1));
    for (const letter of LETTERS) slips.add(head + letter + tail).add(head + letter + here + tail);
  }
  slips.delete(word);
  return slips;
}

/** Numbers words in alphabetical order, so that those with one beginning are a range. */
export class Vocabulary {
  readonly words: readonly string[];
  private readonly ids: ReadonlyMap<string, number>;

  constructor(words: ReadonlySet<string>) {
    this.words = [...words].sort();
    this.ids = new Map(this.words.map((word, id) => [word, id]));
  }

  idOf(word: string): number | undefined {
    return this.ids.get(word);
  }

  startingWith(prefix: string): number[] {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.words[middle]! < prefix) low = middle + 1;
      else high = middle;
    }
    const ids: number[] = [];
    for (let id = low; this.words[id]?.startsWith(prefix); id++) ids.push(id);
    return ids;
  }
}
