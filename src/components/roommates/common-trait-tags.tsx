import Calendar from 'lucide-react-native/icons/calendar';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { CommonTraits } from '@/api/generated';
import type { IconComponent } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { i18n } from '@/i18n/i18n';

import { LIFESTYLE_ICONS } from './roommate-options';

type Trait = { label: string; icon: IconComponent };

/** Lifestyle comes first, because the rest of a card does not show it. */
function listTraits(traits: CommonTraits): Trait[] {
  const t = i18n.getFixedT(null, 'roommates');

  return [
    ...traits.lifestyle.map((tag) => ({
      label: t(`lifestyle.${tag}`),
      icon: LIFESTYLE_ICONS[tag],
    })),
    ...traits.suburbs.map(({ name }) => ({ label: name, icon: MapPin })),
    ...(traits.isSameCampus ? [{ label: t('common.campus'), icon: GraduationCap }] : []),
    ...traits.languages.map((language) => ({ label: t(`languages.${language}`), icon: Languages })),
    ...(traits.isSimilarBudget ? [{ label: t('common.budget'), icon: Wallet }] : []),
    ...(traits.isSimilarMoveIn ? [{ label: t('common.moveIn'), icon: Calendar }] : []),
  ];
}

type CommonTraitTagsProps = { traits: CommonTraits; maxCount?: number };

export function CommonTraitTags({ traits, maxCount }: CommonTraitTagsProps) {
  const { t } = useTranslation('roommates');
  const allTraits = listTraits(traits);
  const shownTraits = allTraits.slice(0, maxCount);
  const hiddenCount = allTraits.length - shownTraits.length;

  if (allTraits.length === 0) return null;
  return (
    <Row gap="sm" isWrapping>
      <Text color="gray600">{t('common.title')}</Text>
      {shownTraits.map((trait, index) => (
        <Tag key={index} {...trait} tone="info" size="small" />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} tone="info" size="small" />}
    </Row>
  );
}
