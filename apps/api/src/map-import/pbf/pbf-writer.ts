import { appendFileSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { PER_DEGREE, TYPE_ORDER } from './elements';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './elements';

const BLOCK_ELEMENTS = 8000;

type StringId = (text: string) => number;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]): number[] => values.map((v, i) => v - (values[i - 1] ?? 0));

const denseNodes = (nodes: OsmNode[], stringId: StringId): Uint8Array =>
  message((pbf) => {
    const tags = nodes.flatMap((node) => [
      ...Object.entries(node.tags ?? {})
        .flat()
        .map(stringId),
      0,
    ]);
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * PER_DEGREE))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * PER_DEGREE))));
    pbf.writePackedVarint(10, tags);
  });

const wayOrRelation = (element: OsmWay | OsmRelation, stringId: StringId): Uint8Array =>
  message((pbf) => {
    pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(stringId));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(stringId));
    if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
    const { members } = element;
    pbf.writePackedVarint(
      8,
      members.map(({ role }) => stringId(role)),
    );
    pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
    pbf.writePackedVarint(
      10,
      members.map(({ type }) => TYPE_ORDER[type]),
    );
  });

function primitiveBlock(elements: OsmElement[]): Uint8Array {
  // Number 0 ends a node's tags, so no real string may have it, not even an empty one.
  const ids = new Map<string, number>();
  const stringId: StringId = (text) => ids.get(text) ?? ids.set(text, ids.size + 1).size;
  const group = message((pbf) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeBytesField(2, denseNodes(nodes, stringId));
    for (const element of elements.filter((other) => other.type !== 'node')) {
      pbf.writeBytesField(element.type === 'way' ? 3 : 4, wayOrRelation(element, stringId));
    }
  });
  const strings = message((pbf) => ['', ...ids.keys()].forEach((s) => pbf.writeStringField(1, s)));
  return message((pbf) => {
    pbf.writeBytesField(1, strings);
    pbf.writeBytesField(2, group);
  });
}

function framed(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block, { level: 1 }));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

/** Writes elements in the order given. The field numbers are those of osmformat.proto. */
export class PbfWriter {
  private waiting: OsmElement[] = [];

  constructor(readonly file: string) {
    const header = message((pbf) => {
      pbf.writeStringField(4, 'OsmSchema-V0.6');
      pbf.writeStringField(4, 'DenseNodes');
    });
    writeFileSync(file, framed('OSMHeader', header));
  }

  add(element: OsmElement): void {
    if (this.waiting.length === BLOCK_ELEMENTS || this.waiting[0]?.type !== element.type) {
      this.flush();
    }
    this.waiting.push(element);
  }

  flush(): void {
    if (this.waiting.length === 0) return;
    appendFileSync(this.file, framed('OSMData', primitiveBlock(this.waiting)));
    this.waiting = [];
  }
}

export function writePbf(file: string, elements: Iterable<OsmElement>): void {
  const writer = new PbfWriter(file);
  for (const element of elements) writer.add(element);
  writer.flush();
}
