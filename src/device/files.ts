// File access for import, export and backup.

/** `backups` is persistent app storage; `exports` is a cache that the system may clear. */
export type AppDirectory = 'backups' | 'exports';

export interface FileLocation {
  directory: AppDirectory;
  name: string;
}

export interface ReadableFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileStore {
  /** Resolves to an empty list for a directory that does not exist yet. */
  listFiles(directory: AppDirectory): Promise<ReadableFile[]>;
  /** Appends UTF-8 text, creating the file and its directory if needed. */
  appendText(location: FileLocation, text: string): Promise<void>;
  renameFile(location: FileLocation, newName: string): Promise<void>;
  deleteFile(location: FileLocation): Promise<void>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
}

export interface FileSharer {
  /** Opens the share sheet. Cancelling it is not an error. */
  shareFile(location: FileLocation, mimeType: string): Promise<void>;
}
