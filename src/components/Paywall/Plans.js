import {useCallback, useEffect, useState} from 'react';
import {Banner} from 'common/Banner/Banner';
import {Waiting} from 'common/Placard/Placard';
import {Segments} from 'common/Segments/Segments';
import {useNumbers} from 'hooks/useNumbers';
import {useServices} from 'hooks/useServices';
import strings from 'localization';

const text = strings.paywall;

/** Billing's products. It chooses the first once they have loaded. */
export const Plans = ({value, onChange}) => {
  const numbers = useNumbers();
  const {billing} = useServices();
  const [products, setProducts] = useState(null);
  const load = useCallback(async () => {
    setProducts(null);
    const loaded = await billing.getProducts().catch(() => []);
    setProducts(loaded);
    onChange(loaded[0]?.id);
  }, [billing, onChange]);
  useEffect(() => {
    load();
  }, [load]);

  if (!products) {
    return <Waiting text={strings.common.loading} />;
  }
  return products.length === 0 ? (
    <Banner
      tone="danger"
      text={text.noProducts}
      action={strings.common.retry}
      onAction={load}
    />
  ) : (
    <Segments
      label={text.plan}
      value={value}
      onChange={onChange}
      options={products.map(({id, price, currency}) => ({
        value: id,
        title: text.product[id](numbers.money(price, currency)),
      }))}
    />
  );
};
