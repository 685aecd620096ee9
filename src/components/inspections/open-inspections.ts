import { openTab } from '@/utils/open-tab';

export function openInspections(): void {
  openTab('/inspections');
}
