import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Footprints from 'lucide-react-native/icons/footprints';
import Heater from 'lucide-react-native/icons/heater';
import KeyRound from 'lucide-react-native/icons/key-round';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import SprayCan from 'lucide-react-native/icons/spray-can';
import SquareParking from 'lucide-react-native/icons/square-parking';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wifi from 'lucide-react-native/icons/wifi';
import WineOff from 'lucide-react-native/icons/wine-off';

import type { Amenity, HouseholdGender, HouseRulePreset, RoomType } from '@/api/generated';

export const APPROXIMATE_AREA_RADIUS_METERS = 500;

export const ROOM_TYPES = ['private', 'shared', 'ensuite'] as const satisfies readonly RoomType[];

export const HOUSEHOLD_GENDERS = [
  'female',
  'male',
  'mixed',
] as const satisfies readonly HouseholdGender[];

export const AMENITY_ICONS: Record<Amenity, LucideIcon> = {
  wifi: Wifi,
  air_conditioning: AirVent,
  heating: Heater,
  laundry: WashingMachine,
  desk: LampDesk,
  bedroom_lock: KeyRound,
  parking: SquareParking,
};

export const HOUSE_RULE_ICONS: Record<HouseRulePreset, LucideIcon> = {
  no_smoking: CigaretteOff,
  no_pets: PawPrint,
  no_parties: VolumeX,
  quiet_after_10pm: Moon,
  no_overnight_guests: DoorClosed,
  shoes_off: Footprints,
  shared_cleaning: SprayCan,
  no_alcohol: WineOff,
  vegetarian_kitchen: Leaf,
};
