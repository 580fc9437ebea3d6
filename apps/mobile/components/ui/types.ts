import type { Tone } from '../../theme/tokens';
import type { IconName } from './Icon';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export type ChoiceValue = string | number | boolean | null;

export interface ChoiceOption<TValue extends ChoiceValue = ChoiceValue> {
  value: TValue;
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export interface SingleChoiceProps<TValue extends ChoiceValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<TValue>[];
  value: TValue;
  onChange: (value: NoInfer<TValue>) => void;
}
