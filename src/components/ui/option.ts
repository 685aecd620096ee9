import type { IconComponent } from './icon';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
};
