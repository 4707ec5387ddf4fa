/** Many short lists of integers in two flat arrays, at a tenth of the memory of real arrays. */
export class PackedLists {
  private constructor(
    /** List `n` is `values` from `starts[n]` up to `starts[n + 1]`. */
    readonly starts: Uint32Array,
    readonly values: Uint32Array,
  ) {}

  static of<T>(lists: readonly (readonly T[])[], valueOf: (item: T) => number): PackedLists {
    const starts = new Uint32Array(lists.length + 1);
    lists.forEach((list, n) => (starts[n + 1] = starts[n]! + list.length));
    const values = new Uint32Array(starts[lists.length]!);
    lists.forEach((list, n) =>
      list.forEach((item, at) => (values[starts[n]! + at] = valueOf(item))),
    );
    return new PackedLists(starts, values);
  }

  sizeOf(list: number): number {
    return this.starts[list + 1]! - this.starts[list]!;
  }

  get(list: number): Uint32Array {
    return this.values.subarray(this.starts[list], this.starts[list + 1]);
  }

  /** For each value below `count`, the lists that hold it. */
  inverted(count: number): PackedLists {
    const starts = new Uint32Array(count + 1);
    for (const value of this.values) starts[value + 1]!++;
    for (let value = 0; value < count; value++) starts[value + 1]! += starts[value]!;
    const next = starts.slice();
    const values = new Uint32Array(this.values.length);
    for (let list = 0; list + 1 < this.starts.length; list++) {
      for (let at = this.starts[list]!; at < this.starts[list + 1]!; at++) {
        values[next[this.values[at]!]!++] = list;
      }
    }
    return new PackedLists(starts, values);
  }
}
