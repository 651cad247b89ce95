// The store's offers, their terms, and the button that buys.

import { useState, type ReactElement } from 'react';
import { useWording } from '../../hooks/useWording';
import { usePurchase } from '../../hooks/usePurchase';
import type { Offer } from '../../platform/billing';
import Banner from '../kit/Banner';
import Button from '../kit/Button';
import Copy from '../kit/Copy';
import Segments from '../kit/Segments';

export default function Checkout({
  offers,
}: {
  offers: Offer[];
}): ReactElement {
  const { t } = useWording();
  const { buy, busy } = usePurchase();
  const [period, setPeriod] = useState<Offer['period']>('month');
  const offer = offers.find(one => one.period === period) ?? offers[0];
  if (!offer) return <Banner text={t('paywall.noOffers')} />;

  const { trialDays: days, productId } = offer;
  const price = t(`paywall.per.${offer.period}`, { price: offer.price });
  return (
    <>
      {offers.length > 1 && (
        <Segments
          label={t('paywall.plan')}
          options={offers.map(one => one.period)}
          labelOf={option => t(`paywall.plans.${option}`)}
          chosen={offer.period}
          onChoose={setPeriod}
        />
      )}
      <Copy type="strong" centred>
        {days ? t('paywall.freeThen', { days, price }) : price}
      </Copy>
      <Button
        label={
          days ? t('paywall.startTrial', { days }) : t('paywall.subscribe')
        }
        busy={busy}
        onPress={() => buy(productId)}
      />
      <Copy type="caption" ink="secondary" centred>
        {t('paywall.renewal')}
      </Copy>
    </>
  );
}
