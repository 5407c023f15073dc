// The library's record types. Timestamps are milliseconds since the Unix epoch.

export interface PromptText {
  title: string;
  body: string;
}

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface Prompt extends PromptText {
  id: string;
  categoryId: string | null;
  isFavorite: boolean;
  aiImproved: boolean;
  /** Hex SHA-256 of title + body. */
  contentHash: string;
  createdAt: number;
  /** The last change of title or body; other changes do not reorder the list. */
  updatedAt: number;
  deletedAt: number | null;
  lastUsedAt: number | null;
  revision: number;
  syncState: SyncState;
}

export const VERSION_SOURCES = [
  'edit',
  'ai',
  'restore',
  'import',
  'merge',
] as const;
export type VersionSource = (typeof VERSION_SOURCES)[number];

export interface PromptVersion extends PromptText {
  id: string;
  promptId: string;
  source: VersionSource;
  deviceId: string;
  deviceName: string;
  createdAt: number;
}

export interface Category {
  id: string;
  name: string;
  parentId: string | null;
  sortOrder: number;
  updatedAt: number;
}

/** Palette keys; the theme maps each to a light and a dark value. */
export const TAG_COLORS = [
  'blue',
  'orange',
  'teal',
  'purple',
  'pink',
  'amber',
  'green',
] as const;
export type TagColor = (typeof TAG_COLORS)[number];

export interface Tag {
  id: string;
  name: string;
  color: TagColor;
}

export interface InstructionPreset {
  id: string;
  name: string;
  text: string;
}

export const VENDOR_KINDS = [
  'deepseek',
  'openai',
  'anthropic',
  'google',
] as const;
export type VendorKind = (typeof VENDOR_KINDS)[number];
export type ProviderKind = 'builtin' | VendorKind;

export type IdentityProvider = 'apple' | 'google';
export type SignInMethod = IdentityProvider | 'email';
