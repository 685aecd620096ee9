import { InspectionsScreen } from '@/components/inspections/inspections-screen';

export default InspectionsScreen;
