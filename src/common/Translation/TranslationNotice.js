import {useDispatch, useSelector} from 'react-redux';
import {languageName} from 'engine/translation/languages';
import strings from 'localization';
import {packDownloadRequested, selectPacks} from 'store/packs/slice';
import {Banner} from '../Banner/Banner';

const text = strings.translation;

/** Says why a page has no translation, and offers the packs that it lacks. */
export const TranslationNotice = ({
  translations: {status, missing, fromName},
}) => {
  const dispatch = useDispatch();
  const packs = useSelector(selectPacks).byLang;
  const any = packStatus =>
    missing.some(lang => packs[lang]?.status === packStatus);
  const download = () =>
    missing.forEach(lang => dispatch(packDownloadRequested(lang)));
  const notice = (message, action) => (
    <Banner
      tone="muted"
      icon="translate"
      text={message}
      action={action}
      onAction={download}
    />
  );
  if (status === 'unsupported') {
    return notice(text.unsupported(fromName));
  }
  if (status === 'failed') {
    return notice(text.failed);
  }
  if (status !== 'missing') {
    return null;
  }
  if (any('downloading')) {
    return notice(text.downloading);
  }
  return any('error')
    ? notice(text.downloadFailed, strings.common.retry)
    : notice(text.missing(missing.map(languageName)), text.download);
};
