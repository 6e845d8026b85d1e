import { getEncoding } from 'encoding-sniffer/sniffer';
import { FileFault } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';

/** Decodes a file's chunks in turn. A call with none says that the file has ended. */
export type Decode = (chunk?: Uint8Array) => string;

/** The encoding of a file's BOM or XML declaration, else the one that it is said to have. */
export function declaredEncoding(head: Uint8Array, defaultEncoding = 'utf-8'): string {
  return getEncoding(head, { defaultEncoding });
}

function strictDecoder(encoding: string) {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new FileFault(`unknown encoding ${quoted(encoding)}; try --encoding windows-1251`);
  }
}

export function decoding(encoding: string): Decode {
  const decoder = strictDecoder(encoding);
  return (chunk) => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new FileFault(
        chunk
          ? `is not ${decoder.encoding} text; name its encoding, as in --encoding windows-1251, or save an old workbook as .xlsx`
          : 'is cut off in the middle of a character',
      );
    }
  };
}

export async function* textOf(
  chunks: AsyncIterable<Uint8Array>,
  decode: Decode,
): AsyncGenerator<string> {
  for await (const chunk of chunks) yield decode(chunk);
  decode();
}
