import type { ReactNode } from 'react';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  isFlush?: boolean;
}

export function SwitchRow({ title, value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={title}
      trailing={<Toggle label={title} value={value} onChange={onChange} isDisabled={isDisabled} />}
    />
  );
}
