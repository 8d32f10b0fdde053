import {boundedCache} from './boundedCache.js';
import {detectLanguages, detectedName} from './detect.js';
import {sum} from './evidence.js';
import {openPack, translateLine} from './index.js';
import {languageName, packOf} from './languages.js';
import {isSpokenWith} from './regions.js';

const REMEMBERED_LINES = 1000;
// Less of a page than this is a brand name or a misread line, unless the language is local.
const MIN_SHARE = 0.15;
const MIN_LOCAL_SHARE = 0.05;

/** The page's languages, the one with the most text first. */
const languagesByShare = (lines, currency) => {
  const sizeOf = some => sum(some, line => line.size);
  const shareOf = language =>
    sizeOf(lines.filter(line => line.language === language)) / sizeOf(lines);
  return [...new Set(lines.map(line => line.language))]
    .filter(
      language =>
        language &&
        shareOf(language) >=
          (isSpokenWith(language, currency) ? MIN_LOCAL_SHARE : MIN_SHARE),
    )
    .sort((a, b) => shareOf(b) - shareOf(a));
};

/**
 * Translates whole pages. `readPack(lang)` resolves to a pack's text, or null while it is absent.
 * Call `forget(lang)` when a pack has come or gone.
 */
export const createPageTranslator = readPack => {
  const packs = new Map();
  const remembered = boundedCache(REMEMBERED_LINES);

  const load = lang => {
    if (!packs.has(lang)) {
      const loading = readPack(lang).then(text => text && openPack(text));
      packs.set(lang, loading);
      // The caller sees the failure; the next call tries again.
      loading.catch(() => packs.delete(lang));
    }
    return packs.get(lang);
  };

  const translate = async (texts, {currency, to}) => {
    const lines = detectLanguages(texts, currency);
    const own = packOf(to);
    const onPage = languagesByShare(lines, currency);
    const foreign = onPage.filter(language => language !== own);
    const from = foreign[0] ?? onPage[0] ?? null;
    const untranslated = (status, missing = []) => ({
      status,
      from,
      fromName: from && detectedName(from),
      missing,
      texts: texts.map(() => null),
    });
    if (!foreign.length) {
      return untranslated('same');
    }
    if (!languageName(from)) {
      return untranslated('unsupported');
    }

    const needed = own === 'en' ? [from] : [from, own];
    const useful = foreign.filter(languageName);
    const loaded = new Map();
    for (const lang of new Set([...needed, ...useful])) {
      loaded.set(lang, await load(lang));
    }
    const missing = needed.filter(lang => !loaded.get(lang));
    if (missing.length) {
      return untranslated('missing', missing);
    }
    const writing = loaded.get(own)?.writing[to];
    return {
      ...untranslated('translated'),
      texts: lines.map(({language}, i) => {
        const source = language !== own && loaded.get(language);
        return source
          ? remembered(`${language} ${to} ${texts[i]}`, () =>
              translateLine(texts[i], source, writing),
            )
          : null;
      }),
    };
  };

  return {translate, forget: lang => packs.delete(lang)};
};
