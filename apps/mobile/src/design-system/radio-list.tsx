import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactNode } from 'react';
import { Card, Divider } from './card.tsx';
import { ListRow } from './list-row.tsx';

interface RadioListProps {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: string; label: string; description?: string }[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function RadioList({ label, options, value, onChange }: RadioListProps): ReactNode {
  return (
    <Card role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Fragment key={option.value}>
          {index > 0 && <Divider />}
          <ListRow
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.value === value ? CircleCheck : Circle}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
