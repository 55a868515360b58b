import type { EvidenceItem } from '@/data/evidence/evidenceRepository';
import type { PacketOptions } from '@/data/packet/packetDraft';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { CaseStorage } from '@/storage/openCaseStorage';

export interface DocumentContext {
  services: Pick<PlatformServices, 'fileSystem' | 'cipher' | 'clock' | 'imageProcessor'>;
  storage: CaseStorage;
}

export interface PacketRequest extends PacketOptions {
  /** In exhibit order. */
  items: EvidenceItem[];
}

/** An item that is not in the packet. With `password` and `unsupported` it has a slip sheet. */
export interface ItemProblem {
  title: string;
  reason: 'password' | 'unsupported' | 'damaged' | 'undecodable' | 'unreadable';
}

export interface Volume {
  /** A temporary plaintext file that the caller deletes. */
  uri: string;
  pageCount: number;
}

export interface GeneratedDocument {
  /** Empty when no item could be included. */
  volumes: Volume[];
  problems: ItemProblem[];
  missingCharacters: string[];
  /** The titles of the exhibits that hold any of `missingCharacters`. */
  titlesWithMissingCharacters: string[];
}
