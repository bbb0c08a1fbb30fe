// expo-file-system on the real disk, for a native library that must see the same files.
import fs from "node:fs";
import path from "node:path";

class Item {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
    this.name = path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Item {
  create() {
    fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    this.write("");
  }
  write(bytes) {
    fs.writeFileSync(this.uri, bytes);
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  async text() {
    return fs.readFileSync(this.uri, "utf8");
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }
}

export class Directory extends Item {
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

/** Each test points these at folders of its own. */
export const Paths = { document: null, cache: null, availableDiskSpace: 1e9 };
