import { detached } from '../../core/memo.ts';
import { MAX_PATH_LENGTH } from '../file-limits.ts';

const MAX_REMEMBERED_PATHS = 5000;

export interface ElementPath {
  text: string;
  children: Map<string, ElementPath>;
}

/** Builds each path once per file, since joining and hashing one for every element is slow. */
export class ElementPaths {
  readonly top: ElementPath = { text: '', children: new Map() };
  private count = 0;

  under(parent: ElementPath, name: string): ElementPath {
    let path = parent.children.get(name);
    if (!path) {
      const text = parent.text ? `${parent.text}/${name}` : name;
      path = { text: detached(text.slice(0, MAX_PATH_LENGTH)), children: new Map() };
      if (this.count++ < MAX_REMEMBERED_PATHS) parent.children.set(detached(name), path);
    }
    return path;
  }
}
