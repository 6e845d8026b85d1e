/** How one value is written in a query string. `read` leaves checking to the value's schema. */
export interface ParamCodec {
  read(text: string): unknown;
  write(value: unknown): string;
}

const DECIMAL = /^-?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

export const AS_TEXT: ParamCodec = { read: (text) => text, write: String };

export const AS_NUMBER: ParamCodec = {
  read: (text) => (DECIMAL.test(text.trim()) ? Number(text) : text),
  write: String,
};

export const AS_FLAG: ParamCodec = {
  read: (text) => (text === 'true' || text === 'false' ? text === 'true' : text),
  write: (value) => (value ? 'true' : ''),
};

/** Unlike a switch, it asks for something when it is `false`. */
export const AS_YES_OR_NO: ParamCodec = { ...AS_FLAG, write: String };

/** A plus that was not escaped, as in `officeClass=B+`, arrives as a space. */
export const AS_NAME: ParamCodec = {
  read: (text) => text.replace(/^(\S) $/, '$1+'),
  write: String,
};

/** The members are sorted, so that one query has one spelling. */
export function asList(member: ParamCodec): ParamCodec {
  return {
    read: (text) => (text ? [...new Set(text.split(','))].map((part) => member.read(part)) : []),
    write: (value) => [...(value as unknown[])].sort().join(','),
  };
}

/** Members that have commas of their own, joined by semicolons. Their order counts. */
export function asSeries(member: ParamCodec): ParamCodec {
  return {
    read: (text) => (text ? text.split(';').map((part) => member.read(part)) : []),
    write: (value) => (value as unknown[]).map((part) => member.write(part)).join(';'),
  };
}

/** Comma-separated numbers, such as `lat,lng`. */
export function asCoordinates(...names: string[]): ParamCodec {
  return {
    read(text) {
      const parts = text.split(',');
      if (parts.length !== names.length) return text;
      return Object.fromEntries(parts.map((part, at) => [names[at]!, AS_NUMBER.read(part)]));
    },
    write: (value) => names.map((name) => (value as Record<string, number>)[name]).join(','),
  };
}
