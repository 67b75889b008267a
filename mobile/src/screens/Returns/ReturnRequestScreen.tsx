import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../api/queries/orders';
import { useReturnsQuery } from '../../api/queries/returns';
import { QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../navigation';
import { ReturnForm } from './ReturnForm';

export function ReturnRequestScreen({ route }: ScreenProps<'ReturnRequest'>): ReactElement {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);
  const returnsQuery = useReturnsQuery(route.params.orderId);
  if (orderQuery.data && returnsQuery.data) {
    return <ReturnForm order={orderQuery.data} returns={returnsQuery.data} />;
  }
  return (
    <Screen title={t('returns.start')}>
      <QueryState<unknown> query={orderQuery.data ? returnsQuery : orderQuery}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
