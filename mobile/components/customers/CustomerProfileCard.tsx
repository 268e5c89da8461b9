import { formatPhone, formatPhoneList, toBusinessDate, type Customer } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DetailRow, Divider, InitialTile, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { ContactButtons } from './ContactButtons';

type CustomerProfileCardProps = { customer: Customer; hasContactButtons?: boolean };

export function CustomerProfileCard({ customer, hasContactButtons }: CustomerProfileCardProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { formatBusinessDate, formatWon } = useFormatters();
  const { name, phone, orderCount, totalSpent, lastOrderAt } = customer;
  const rows = [
    { field: 'otherPhones', value: formatPhoneList(customer.otherPhones) },
    { field: 'region', value: customer.region },
    { field: 'address', value: customer.address },
    { field: 'aliases', value: customer.aliases.join(', ') },
    { field: 'note', value: customer.note },
    { field: 'totalSpent', value: `${formatWon(totalSpent)} · ${t('common:orderCount', { count: orderCount })}` },
    { field: 'lastOrderAt', value: lastOrderAt && formatBusinessDate(toBusinessDate(lastOrderAt)) },
  ] as const;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <InitialTile name={name} size={46} />
        <View className="ml-1 flex-1">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text selectable color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {phone ? formatPhone(phone) : t('noPhone')}
          </Text>
        </View>
        {hasContactButtons && phone !== null && <ContactButtons phone={phone} />}
      </View>
      <Divider />
      <View className="gap-2">
        {rows.map(({ field, value }) => (
          <DetailRow key={field} label={t(`field.${field}`)} value={value} />
        ))}
      </View>
    </Card>
  );
}
