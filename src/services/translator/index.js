import manifest from 'engine/translation/generated/manifest';
import {createPageTranslator} from 'engine/translation/pageTranslator';
import {createPackFiles} from './packFiles';

/** The on-device Translator. Its interface is in docs/translation.md. */
export const createTranslator = (files = createPackFiles()) => {
  const pages = createPageTranslator(async lang =>
    (await files.has(manifest[lang])) ? files.read(manifest[lang]) : null,
  );

  // One change at a time, so that a double tap cannot write one file twice.
  let lastChange = Promise.resolve();
  const change = (lang, action) => {
    const run = async () => {
      await action(manifest[lang]);
      pages.forget(lang);
    };
    lastChange = lastChange.then(run, run);
    return lastChange;
  };

  return {
    packs: () =>
      Promise.all(
        Object.values(manifest).map(async pack => ({
          lang: pack.lang,
          status: (await files.has(pack)) ? 'ready' : 'absent',
          bytes: pack.bytes,
          removable: files.removable,
        })),
      ),
    download: lang =>
      change(
        lang,
        async pack => (await files.has(pack)) || files.download(pack),
      ),
    remove: lang => change(lang, files.remove),
    translate: pages.translate,
  };
};
