// The part of expo-file-system that src/native/ uses, on a temporary directory.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  path: string;

  constructor(parent: Entry | string, name = '') {
    this.path = join(typeof parent === 'string' ? fileURLToPath(parent) : parent.path, name);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get parentDirectory() {
    return new Directory(this, '..');
  }

  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  async move(destination: File) {
    fs.renameSync(this.path, destination.path);
  }

  async copy(destination: File) {
    fs.copyFileSync(this.path, destination.path);
  }
}

// The space makes a URI differ from its path.
const container = new Directory(pathToFileURL(tmpdir()).href, `app container ${process.pid}`);

export const Paths = {
  document: new Directory(container, 'Documents'),
  cache: new Directory(container, 'Caches'),
  availableDiskSpace: undefined as number | undefined,
};

/** Creates a file at `relativePath` in the app's container. */
export function createFile(relativePath: string, content = 'content') {
  const file = new File(container, relativePath);
  new Directory(file, '..').create({ idempotent: true });
  fs.writeFileSync(file.path, content);
  return file;
}

export function deleteContainer() {
  if (container.exists) container.delete();
}
