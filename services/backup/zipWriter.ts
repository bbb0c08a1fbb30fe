import { deflateSync, strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

const PIECE_BYTES = 64 * 1024;
const DEFLATED = 8;
/** `unzip` reads the name of any other file in a DOS code page, which garbles accents. */
const UNIX_FILE = { os: 3, attrs: 0o644 << 16 };
const FASTEST = { level: 1 } as const;

/** `Zip` holds each file until the end, and a `ZipDeflate` its buffers. This one has none. */
class DeflatedAtOnce extends ZipPassThrough {
  override compression = DEFLATED;

  protected override process(bytes: Uint8Array, final: boolean) {
    this.ondata(null, deflateSync(bytes, FASTEST), final);
  }
}

/** Each method yields the next bytes of the zip, in pieces that are quick to encrypt. */
export class ZipWriter {
  private readonly output: Uint8Array[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.output.push(bytes);
  });

  json(name: string, text: string) {
    return this.wholeFile(new DeflatedAtOnce(name), strToU8(text));
  }

  /** For what is compressed already. */
  stored(name: string, bytes: Uint8Array) {
    return this.wholeFile(new ZipPassThrough(name), bytes);
  }

  /** Its header gives no size, so `readZip` can only stop at such a file. Add them last. */
  async *longText(name: string, parts: AsyncIterable<string>) {
    const file = Object.assign(new ZipDeflate(name, FASTEST), UNIX_FILE);
    this.zip.add(file);
    for await (const part of parts) {
      file.push(strToU8(part));
      yield* this.takeOutput();
    }
    file.push(new Uint8Array(), true);
    yield* this.takeOutput();
  }

  end() {
    this.zip.end();
    return this.takeOutput();
  }

  private wholeFile(file: ZipPassThrough, bytes: Uint8Array) {
    this.zip.add(file);
    file.push(bytes, true);
    // fflate gives the sizes only after the data. A reader that streams needs them before it.
    const [header, data] = this.output as [Uint8Array, Uint8Array];
    const fields = new DataView(header.buffer, header.byteOffset);
    fields.setInt32(14, file.crc, true);
    fields.setUint32(18, data.length, true);
    fields.setUint32(22, bytes.length, true);
    return this.takeOutput();
  }

  private *takeOutput() {
    for (const bytes of this.output.splice(0)) {
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
        yield bytes.subarray(at, at + PIECE_BYTES);
      }
    }
  }
}
