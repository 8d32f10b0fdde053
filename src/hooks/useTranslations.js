import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectPacks} from 'store/packs/slice';
import {selectSettings} from 'store/settings/selectors';
import {useServices} from './useServices';

const NONE = {status: 'off', missing: [], byText: new Map()};

/**
 * The Translator's answer for one page, with `byText` from original to translation.
 * It arrives after the render that shows the prices, so it never delays them.
 */
export const useTranslations = (texts, currency) => {
  const {translator} = useServices();
  const {translateOn, translationLang: to} = useSelector(selectSettings);
  const packs = useSelector(selectPacks).byLang;
  const [answer, setAnswer] = useState(NONE);
  // Live frames bring the same lines in a new array each time.
  const page = translateOn ? texts.join('\n') : '';

  useEffect(() => {
    if (!page) {
      setAnswer(NONE);
      return;
    }
    let current = true;
    const originals = page.split('\n');
    translator
      .translate(originals, {currency, to})
      .then(
        result => ({
          ...result,
          byText: new Map(
            originals.map((original, index) => [original, result.texts[index]]),
          ),
        }),
        () => ({...NONE, status: 'failed'}),
      )
      .then(result => current && setAnswer(result));
    return () => {
      current = false;
    };
  }, [translator, page, currency, to, packs]);

  return translateOn ? answer : NONE;
};
