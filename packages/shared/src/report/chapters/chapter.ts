import type { Block } from '../pages';
import type { Sources } from '../sources';

export interface Chapter {
  title: string;
  about: string;
  /** No blocks means that the range has no data for it. */
  write(sources: Sources): Block[] | Promise<Block[]>;
}
