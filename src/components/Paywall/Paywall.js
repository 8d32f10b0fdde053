import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Card} from 'common/Card/Card';
import {Icon} from 'common/Icon/Icon';
import {Screen} from 'common/Screen/Screen';
import {Caption, Text} from 'common/Text/Text';
import {useClose} from 'hooks/useClose';
import strings from 'localization';
import {
  selectBillingBusy,
  selectBillingResult,
  selectEntitlement,
  selectPrompt,
} from 'store/premium/selectors';
import {
  paywallClosed,
  purchaseRequested,
  restoreRequested,
} from 'store/premium/slice';
import {BillingFailure} from './BillingFailure';
import {Plans} from './Plans';
import {styles} from './styles';
import {TestStore} from './TestStore';

const text = strings.paywall;

const ICONS = {
  scans: 'line-scan',
  pairs: 'star-outline',
  alerts: 'bell-outline',
  recognition: 'creation-outline',
  ads: 'advertisements-off',
  early: 'rocket-launch-outline',
};

export const Paywall = () => {
  const dispatch = useDispatch();
  const close = useClose();
  const entitlement = useSelector(selectEntitlement);
  const prompt = useSelector(selectPrompt);
  const busy = useSelector(selectBillingBusy);
  const result = useSelector(selectBillingResult);
  const [productId, setProductId] = useState(null);
  const premium = entitlement?.premium;

  const lastResult = useRef(result);
  useEffect(() => {
    if (result === 'unlocked' && lastResult.current !== result) {
      close();
    }
    lastResult.current = result;
  }, [close, result]);
  useEffect(() => () => dispatch(paywallClosed()), [dispatch]);

  const footer = (
    <>
      <BillingFailure />
      {!premium && (
        <>
          <Plans value={productId} onChange={setProductId} />
          <Button
            title={text.subscribe}
            busy={busy === 'purchase'}
            disabled={!productId}
            onPress={() => dispatch(purchaseRequested(productId))}
          />
        </>
      )}
    </>
  );

  return (
    <Screen title={text.title} onBack={close} footer={footer}>
      {prompt ? (
        <Banner icon="lock-outline" text={text.limit[prompt.limit]} />
      ) : (
        <Banner
          tone={premium ? 'positive' : 'muted'}
          icon="crown-outline"
          text={text.status(entitlement)}
        />
      )}
      <Card>
        {Object.entries(text.benefits).map(([benefit, title]) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name={ICONS[benefit]} tone="accent" />
            <Text
              variant={benefit === prompt?.limit ? 'label' : 'body'}
              style={styles.grow}>
              {title}
            </Text>
          </View>
        ))}
      </Card>
      <Caption style={styles.centered}>{text.noCharge}</Caption>
      {!premium && (
        <Button
          kind="plain"
          title={text.restore}
          busy={busy === 'restore'}
          onPress={() => dispatch(restoreRequested())}
        />
      )}
      <TestStore />
    </Screen>
  );
};
