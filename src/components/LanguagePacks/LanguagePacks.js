import {useEffect} from 'react';
import {ActivityIndicator} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/Button/Button';
import {RowGroup} from 'common/Card/Card';
import {Icon} from 'common/Icon/Icon';
import {LoadFailed, Waiting} from 'common/Placard/Placard';
import {Row} from 'common/Row/Row';
import {Screen} from 'common/Screen/Screen';
import {Caption} from 'common/Text/Text';
import {languageName} from 'engine/translation/languages';
import strings from 'localization';
import {
  packDownloadRequested,
  packRemoveRequested,
  packsRequested,
  selectPacks,
} from 'store/packs/slice';

const text = strings.translation;

const PackAction = ({pack: {lang, status, removable}}) => {
  const dispatch = useDispatch();
  const name = languageName(lang);
  if (status === 'downloading') {
    return <ActivityIndicator aria-label={text.downloading} />;
  }
  if (status !== 'ready') {
    return (
      <IconButton
        icon="download-outline"
        tone="accent"
        label={text.downloadPack(name)}
        onPress={() => dispatch(packDownloadRequested(lang))}
      />
    );
  }
  return removable ? (
    <IconButton
      icon="trash-can-outline"
      tone="muted"
      label={text.removePack(name)}
      onPress={() => dispatch(packRemoveRequested(lang))}
    />
  ) : (
    <Icon name="check" tone="positive" />
  );
};

export const LanguagePacks = ({navigation}) => {
  const dispatch = useDispatch();
  const {listing, byLang} = useSelector(selectPacks);
  useEffect(() => {
    dispatch(packsRequested());
  }, [dispatch]);
  const packs = Object.values(byLang).sort((a, b) =>
    languageName(a.lang).localeCompare(languageName(b.lang)),
  );
  return (
    <Screen title={text.packs} onBack={navigation.goBack}>
      {listing === 'loading' && <Waiting text={strings.common.loading} />}
      {listing === 'failed' && (
        <LoadFailed
          title={text.packsFailed}
          text={text.failed}
          onRetry={() => dispatch(packsRequested())}
        />
      )}
      {listing === 'ready' && (
        <>
          <Caption>{text.packsIntro}</Caption>
          <RowGroup>
            {packs.map(pack => (
              <Row
                key={pack.lang}
                title={languageName(pack.lang)}
                detail={text.packDetail(
                  text.packStatus[pack.status],
                  pack.bytes,
                )}
                end={<PackAction pack={pack} />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
};
