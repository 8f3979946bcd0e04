import { md5 } from 'js-md5';

/** Immutable bytes, which need not be in memory. */
export interface ByteSource {
  /** Identifies a source whose bytes are generated or on disk. */
  key?: string;
  readBytes(offset: number, length: number): Uint8Array;
}

interface Segment {
  source: ByteSource;
  offset: number;
  length: number;
}

export type ContentInput = string | Uint8Array | FileContent;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

function isContiguous(first: Segment, second: Segment): boolean {
  const isSameSource = (first.source.key ?? first.source) === (second.source.key ?? second.source);
  return isSameSource && first.offset + first.length === second.offset;
}

/** The immutable content of a file. Slicing and concatenation copy no bytes. */
export class FileContent {
  static readonly EMPTY = new FileContent([], 0);

  private constructor(
    private readonly segments: readonly Segment[],
    readonly size: number,
    private cachedMd5?: string,
  ) {}

  static from(input: ContentInput): FileContent {
    if (input instanceof FileContent) {
      return input;
    }
    const bytes = typeof input === 'string' ? textEncoder.encode(input) : input;
    return FileContent.fromSource(
      { readBytes: (offset, length) => bytes.subarray(offset, offset + length) },
      bytes.length,
    );
  }

  static fromSource(source: ByteSource, length: number, offset = 0): FileContent {
    return length === 0 ? FileContent.EMPTY : new FileContent([{ source, offset, length }], length);
  }

  /**
   * The real MD5 for bytes in memory. A keyed source contributes its key and range instead of its
   * bytes, so gigabytes hash at once and a wrong offset still changes the result.
   */
  get md5(): string {
    if (this.cachedMd5 === undefined) {
      const hash = md5.create();
      for (const { source, offset, length } of this.segments) {
        hash.update(
          source.key ? `${source.key}:${offset}:${length};` : source.readBytes(offset, length),
        );
      }
      this.cachedMd5 = hash.hex();
    }
    return this.cachedMd5;
  }

  /** The same bytes, with an MD5 that the caller has already computed. */
  withMd5(knownMd5: string): FileContent {
    return new FileContent(this.segments, this.size, knownMd5);
  }

  slice(start: number, end = this.size): FileContent {
    if (start === 0 && end >= this.size) {
      return this;
    }
    const segments: Segment[] = [];
    let position = 0;
    let size = 0;
    for (const segment of this.segments) {
      const skippedBytes = Math.max(start - position, 0);
      const length = Math.min(end - position, segment.length) - skippedBytes;
      if (length > 0) {
        segments.push({ source: segment.source, offset: segment.offset + skippedBytes, length });
        size += length;
      }
      position += segment.length;
    }
    return new FileContent(segments, size);
  }

  concat(input: ContentInput): FileContent {
    const suffix = FileContent.from(input);
    const last = this.segments.at(-1);
    const [first, ...rest] = suffix.segments;
    if (!last || !first) {
      return last ? this : suffix;
    }
    const joint = isContiguous(last, first)
      ? [{ ...last, length: last.length + first.length }]
      : [last, first];
    return new FileContent(this.segments.slice(0, -1).concat(joint, rest), this.size + suffix.size);
  }

  /** Yields the bytes in blocks of at most `blockSize`, so that memory use stays bounded. */
  *readBlocks(blockSize: number): Generator<Uint8Array> {
    for (const { source, offset, length } of this.segments) {
      for (let position = 0; position < length; position += blockSize) {
        yield source.readBytes(offset + position, Math.min(blockSize, length - position));
      }
    }
  }

  toBytes(): Uint8Array {
    const bytes = new Uint8Array(this.size);
    let position = 0;
    for (const block of this.readBlocks(this.size)) {
      bytes.set(block, position);
      position += block.length;
    }
    return bytes;
  }

  toText(): string {
    return textDecoder.decode(this.toBytes());
  }
}

/** Content of any size that occupies no memory. Each byte depends on `seed` and on its offset. */
export function generateContent(size: number, seed = ''): FileContent {
  return FileContent.fromSource(
    {
      key: `generated:${seed}`,
      readBytes(offset, length) {
        const seedBytes = md5.array(seed);
        // 251 is prime, so an offset that wraps at a power of two yields other bytes.
        return new Uint8Array(length).map(
          (_, index) => ((offset + index) % 251) ^ (seedBytes[(offset + index) % 16] ?? 0),
        );
      },
    },
    size,
  );
}
