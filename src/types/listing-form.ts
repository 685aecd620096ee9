import type {
  Amenity,
  Coordinates,
  HouseholdGender,
  HouseRulePreset,
  RoomType,
  Suburb,
} from '@/api/generated';

/** Numbers are kept as typed, so that a stored draft restores incomplete input. */
export type ListingFormValues = {
  title: string;
  suburbId: number | null;
  /** The details of `suburbId`, which the editor needs offline. */
  suburb: Suburb | null;
  roomType: RoomType;
  rentWeekly: string;
  bondAmount: string;
  availableFrom: string | null;
  availableUntil: string | null;
  minimumStayWeeks: string;
  description: string;
  furnished: boolean;
  billsIncluded: boolean;
  billsWeeklyEstimate: string;
  billsNote: string;
  amenities: Amenity[];
  occupantCount: string;
  householdGender: HouseholdGender;
  isHostResident: boolean;
  houseRulePresets: HouseRulePreset[];
  /** One rule per line. */
  houseRules: string;
  photos: string[];
  videoKey: string | null;
  isVideoFilmedByHost: boolean;
  addressLine: string;
  location: Coordinates | null;
};

export type ListingField = keyof ListingFormValues;
