import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Moon from 'lucide-react-native/icons/moon';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Salad from 'lucide-react-native/icons/salad';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WineOff from 'lucide-react-native/icons/wine-off';

import type { Language, LifestyleTag } from '@/api/generated';
import { zLifestyleTag } from '@/api/generated/zod.gen';
import type { IconComponent } from '@/components/ui/icon';
import type { Option } from '@/components/ui/option';
import { LANGUAGES } from '@/constants/languages';
import { i18n } from '@/i18n/i18n';

export const MAX_SUBURB_COUNT = 6;

export const LIFESTYLE_ICONS: Record<LifestyleTag, IconComponent> = {
  early_riser: Sunrise,
  night_owl: Moon,
  non_smoker: CigaretteOff,
  no_alcohol: WineOff,
  tidy: Sparkles,
  quiet: VolumeX,
  social: PartyPopper,
  loves_cooking: CookingPot,
  vegetarian: Salad,
  halal: Utensils,
  pet_friendly: PawPrint,
  sporty: Dumbbell,
};

export function getLifestyleOptions(): Option<LifestyleTag>[] {
  return zLifestyleTag.options.map((tag) => ({
    value: tag,
    label: i18n.t(`roommates:lifestyle.${tag}`),
    icon: LIFESTYLE_ICONS[tag],
  }));
}

export function getLanguageOptions(): Option<Language>[] {
  return LANGUAGES.map((language) => ({
    value: language,
    label: i18n.t(`roommates:languages.${language}`),
  }));
}
