import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Roommate } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';

import { formatLanguages, formatMoveIn, formatSuburbs } from './roommate-labels';
import { LIFESTYLE_ICONS } from './roommate-options';

export function RoommateFacts({ roommate: { profile, gender } }: { roommate: Roommate }) {
  const { t } = useTranslation(['roommates', 'listing', 'account']);
  const facts = [
    {
      icon: Wallet,
      label: t('fields.budget'),
      value: t('listing:weeklyRent', { amount: profile.budgetWeeklyMax }),
    },
    { icon: MapPin, label: t('fields.suburbs'), value: formatSuburbs(profile.suburbs) },
    { icon: Calendar, label: t('fields.moveIn'), value: formatMoveIn(profile.moveIn) },
    { icon: Languages, label: t('fields.languages'), value: formatLanguages(profile.languages) },
    ...(gender === 'unspecified'
      ? []
      : [
          {
            icon: UserRound,
            label: t('account:edit.gender'),
            value: t(`account:gender.${gender}`),
          },
        ]),
  ];

  return (
    <>
      <Card>
        {facts.map(({ icon, label, value }) => (
          <Row key={label} gap="md">
            <Icon icon={icon} />
            <Column isFlexible>
              <Text variant="caption" color="gray600">
                {label}
              </Text>
              <Text variant="bodyLarge" weight="medium">
                {value}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      {profile.lifestyle.length > 0 && (
        <Column gap="sm">
          <SectionHeading title={t('fields.lifestyle')} />
          <Row gap="sm" isWrapping>
            {profile.lifestyle.map((tag) => (
              <Tag key={tag} label={t(`lifestyle.${tag}`)} icon={LIFESTYLE_ICONS[tag]} />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}
