// Records as they travel between a file and the library.
import type {
  Category,
  InstructionPreset,
  Prompt,
  PromptVersion,
  Tag,
} from '../core/records';

/** Everything in a file besides its prompts. */
export interface LibraryOutline {
  categories: Pick<Category, 'id' | 'name' | 'parentId'>[];
  tags: Pick<Tag, 'name' | 'color'>[];
  presets: InstructionPreset[];
  /** Entries of these lists that a reader left out as invalid. */
  damagedEntryCount?: number;
}

export const EMPTY_OUTLINE: LibraryOutline = {
  categories: [],
  tags: [],
  presets: [],
};

export type PortableVersion = Pick<
  PromptVersion,
  'title' | 'body' | 'source' | 'createdAt'
> &
  Partial<Pick<PromptVersion, 'id' | 'deviceId' | 'deviceName'>>;

export interface PortablePrompt extends Omit<
  Prompt,
  'id' | 'contentHash' | 'revision' | 'syncState'
> {
  /** Null unless the file holds a UUID. */
  id: string | null;
  /** Names from the root down. It applies when the outline has no category `categoryId`. */
  categoryPath: string[];
  tags: string[];
  /** Oldest first. */
  versions: PortableVersion[];
}
