import { deflateSync } from 'node:zlib';

// A minimal writer of OpenStreetMap's fileformat.proto and osmformat.proto, independent of the reader.

function varint(value) {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}
const zigzag = (value) => (value < 0 ? -value * 2 - 1 : value * 2);
const number = (field, value) => [...varint(field * 8), ...varint(value)];
const bytes = (field, content) => [...varint(field * 8 + 2), ...varint(content.length), ...content];
const packed = (field, values) => bytes(field, values.flatMap(varint));
const deltas = (values) => values.map((value, index) => zigzag(value - (values[index - 1] ?? 0)));

function fileBlock(type, content) {
  const blob = [...number(2, content.length), ...bytes(3, deflateSync(Buffer.from(content)))];
  const header = [...bytes(1, Buffer.from(type)), ...number(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

/** Nodes are [id, lat, lng, tags?], ways [id, nodeIds, tags?] and relations [id, outerWayId, tags]. */
export function osmExtract({ nodes, ways, relations }) {
  const strings = [''];
  const string = (text) =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
  const tagFields = (tags = {}) => [
    ...packed(2, Object.keys(tags).map(string)),
    ...packed(3, Object.values(tags).map(string)),
  ];
  const degrees = (column) => deltas(nodes.map((node) => Math.round(node[column] * 1e7)));
  const groups = [
    bytes(2, [
      ...packed(1, deltas(nodes.map(([id]) => id))),
      ...packed(8, degrees(1)),
      ...packed(9, degrees(2)),
      ...packed(
        10,
        nodes.flatMap(([, , , tags = {}]) => [...Object.entries(tags).flat().map(string), 0]),
      ),
    ]),
    ways.flatMap(([id, refs, tags]) =>
      bytes(3, [...number(1, id), ...tagFields(tags), ...packed(8, deltas(refs))]),
    ),
    relations.flatMap(([id, way, tags]) =>
      bytes(4, [
        ...number(1, id),
        ...tagFields(tags),
        ...packed(8, [string('outer')]),
        ...packed(9, deltas([way])),
        ...packed(10, [1]),
      ]),
    ),
  ];
  const table = bytes(
    1,
    strings.flatMap((text) => bytes(1, Buffer.from(text))),
  );
  return Buffer.from([
    ...fileBlock('OSMHeader', bytes(4, Buffer.from('OsmSchema-V0.6'))),
    ...groups.flatMap((group) => fileBlock('OSMData', [...table, ...bytes(2, group)])),
  ]);
}
