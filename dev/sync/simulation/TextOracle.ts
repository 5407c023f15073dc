import type { PromptText } from '../../../src/core/records';
import { TEXT_FIELDS } from '../../../src/core/saveRule';
import { assertInvariant } from './invariants';
import type { LibrarySnapshot } from './snapshots';

/** A text key names one title or body within its prompt. Every edit types a unique value. */
export function getTextKeys(text: PromptText & { promptId: string }): string[] {
  return TEXT_FIELDS.map(field => `${text.promptId} ${text[field]}`);
}

export function listTextKeys({ versions, presets }: LibrarySnapshot): string[] {
  return [
    ...Object.values(versions).flatMap(getTextKeys),
    ...Object.values(presets).map(preset => preset.text),
  ];
}

/** Derives what must survive from the users' actions alone, without any of sync's rules. */
export class TextOracle {
  private readonly savedKeys = new Set<string>();
  private readonly overwrittenKeys = new Set<string>();
  private readonly deletedKeys = new Set<string>();

  recordSave(promptId: string, base: PromptText, text: PromptText): void {
    for (const field of TEXT_FIELDS.filter(name => text[name] !== base[name])) {
      this.recordReplacement(
        `${promptId} ${base[field]}`,
        `${promptId} ${text[field]}`,
      );
    }
  }

  private recordReplacement(oldKey: string, newKey: string): void {
    this.overwrittenKeys.add(oldKey);
    this.savedKeys.add(newKey);
  }

  recordPresetText(text: string): void {
    this.savedKeys.add(text);
  }

  /** `heldKeys` is the text that the deleting device held. */
  recordDeletion(heldKeys: string[]): void {
    heldKeys.forEach(key => this.deletedKeys.add(key));
  }

  /** Restoring a backup loses the text that existed nowhere else. */
  recordRestore(survivingKeys: ReadonlySet<string>): void {
    for (const key of this.savedKeys) {
      if (!survivingKeys.has(key)) {
        this.savedKeys.delete(key);
      }
    }
  }

  /** Returns the number of texts that had to survive. */
  checkFinalState(snapshot: LibrarySnapshot, canPrune: boolean): number {
    // Text in Trash counts as lost, because it will be purged.
    const versions = Object.entries(snapshot.versions).filter(
      ([, { promptId }]) => snapshot.prompts[promptId]?.deletedAt === null,
    );
    const visibleVersions = versions.filter(
      ([id, { promptId, source }]) =>
        source === 'merge' ||
        snapshot.prompts[promptId]?.currentVersionId === id,
    );
    const [storedKeys, visibleKeys] = [versions, visibleVersions].map(
      entries =>
        new Set(
          listTextKeys({ ...snapshot, versions: Object.fromEntries(entries) }),
        ),
    );

    const requiredKeys = [...this.savedKeys].filter(
      key =>
        !this.deletedKeys.has(key) &&
        !(canPrune && this.overwrittenKeys.has(key)),
    );
    for (const key of requiredKeys) {
      assertInvariant('no loss', storedKeys?.has(key), key);
      assertInvariant(
        'no silent overwrite',
        this.overwrittenKeys.has(key) || visibleKeys?.has(key),
        key,
      );
    }
    return requiredKeys.length;
  }
}
