import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseConnection {
  db: Database;
  /** Reports whether SQLCipher is compiled in and holds a key (`PRAGMA cipher_status` is 1). */
  isCipherActive(): boolean;
  close(): void;
}

export interface DatabaseService {
  exists(): boolean;
  /** Creates the database when it is missing. A wrong `keyHex` fails at the first read. */
  open(keyHex: string): DatabaseConnection;
  /** Deletes the database and its journal files, if present. Throws while it is open. */
  delete(): void;
}

export interface FileReader {
  readonly sizeBytes: number;
  /** Returns `byteCount` bytes from `offset`, or fewer at the end of the file. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface DirectoryEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
}

/** Every parameter named `uri` is a percent-encoded URI. A directory URI ends with a slash. */
export interface FileSystem {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  exists(uri: string): boolean;
  getSizeBytes(uri: string): number;
  getSha256(uri: string): Promise<string>;
  /** Returns null when the device does not report its free space. */
  getAvailableBytes(): number | null;
  /** Blocks for each entry. Returns an empty list when the directory is missing. */
  listDirectory(uri: string): DirectoryEntry[];
  /** Like `listDirectory`, but off the JavaScript thread, for a directory of any size. */
  listEntryNames(uri: string): Promise<string[]>;
  /** Creates the directory and its parents, unless it exists. */
  createDirectory(uri: string): void;
  /** Deletes a file, or a directory with its contents, if present. */
  delete(uri: string): void;
  /** Renames a file within its directory. Throws when `newName` exists. */
  rename(uri: string, newName: string): void;
  openReader(uri: string): FileReader;
  /** Creates the file, or truncates it when it exists. */
  openWriter(uri: string): FileWriter;
  /** Shows the system directory picker. Resolves to null on cancel. */
  pickDirectory(): Promise<string | null>;
  /** Creates an empty file in a directory from `pickDirectory` and returns the file's URI. */
  createPickedDirectoryFile(directoryUri: string, name: string, mimeType: string): string;
}

export interface CipherKey {
  /** Returns nonce (12 bytes, random), ciphertext and tag (16 bytes), concatenated. */
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Takes the output of `encrypt`. Rejects when authentication fails. */
  decrypt(combined: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** AES-256-GCM, SHA-256 and secure random values. */
export interface Cipher {
  importKey(keyBytes: Uint8Array): Promise<CipherKey>;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  getSha256(bytes: Uint8Array): Promise<Uint8Array>;
  createUuid(): string;
}

export interface KeyStore {
  /** Resolves to null only when the entry is missing. Every other failure rejects. */
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  deleteItem(name: string): Promise<void>;
}
