import manifest from 'engine/translation/generated/manifest';
import {languageName, packOf} from 'engine/translation/languages';

/**
 * The Translator's stand-in. Every page is in `from`, and a text that holds one of the
 * `phrases` gets that phrase's fixed translation.
 */
export const createLocalTranslator = ({
  from = 'ja',
  phrases = {ねぎま: 'Chicken skewer'},
  ready = [from],
} = {}) => {
  const stored = new Set(ready);
  let failing = false;
  const translationOf = text =>
    Object.entries(phrases).find(([phrase]) => text.includes(phrase))?.[1] ??
    null;

  return {
    packs: async () =>
      Object.values(manifest).map(({lang, bytes}) => ({
        lang,
        status: stored.has(lang) ? 'ready' : 'absent',
        bytes,
        removable: true,
      })),
    download: async lang => {
      if (failing) {
        throw new Error('The download failed.');
      }
      stored.add(lang);
    },
    remove: async lang => {
      stored.delete(lang);
    },
    translate: async (texts, {to}) => {
      const own = packOf(to);
      const result = (status, missing = []) => ({
        status,
        from,
        fromName: languageName(from),
        missing,
        texts: texts.map(text =>
          status === 'translated' ? translationOf(text) : null,
        ),
      });
      if (own === from) {
        return result('same');
      }
      const missing = (own === 'en' ? [from] : [from, own]).filter(
        lang => !stored.has(lang),
      );
      return result(missing.length ? 'missing' : 'translated', missing);
    },
    failDownloads: fail => {
      failing = fail;
    },
  };
};
