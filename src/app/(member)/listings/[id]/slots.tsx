import { SlotManagerScreen } from '@/components/inspections/slot-manager-screen';

export default SlotManagerScreen;
