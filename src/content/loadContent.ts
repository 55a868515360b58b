import { loadStateFiles } from './stateFiles';
import type { ContentLanguage, StateCode, StateContent } from './types';
import version from './version.json';

export const CONTENT_VERSION = version.contentVersion;
export const CONTENT_VERIFIED_ON = version.verifiedOn;

const contentCache = new Map<`${StateCode}:${ContentLanguage}`, StateContent>();

/** Copies `value`, replacing every `{ en, es }` object with its text in `language`. */
function selectLanguage(value: unknown, language: ContentLanguage): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => selectLanguage(item, language));

  const fields = value as Record<string, unknown>;
  if (language in fields) return fields[language];
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, selectLanguage(field, language)]),
  );
}

/** Returns the content of `state` in `language`. Repeated calls return the same object. */
export function getStateContent(state: StateCode, language: ContentLanguage): StateContent {
  const cacheKey = `${state}:${language}` as const;
  const cachedContent = contentCache.get(cacheKey);
  if (cachedContent) return cachedContent;

  // The content tests validate the bundled files against this type, so the app does not.
  const content = selectLanguage(loadStateFiles(state), language) as StateContent;
  contentCache.set(cacheKey, content);
  return content;
}
