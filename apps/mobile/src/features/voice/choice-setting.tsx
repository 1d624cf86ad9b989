import type { UseQueryResult } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import {
  ErrorState,
  Icon,
  ListRow,
  LoadingState,
  RadioList,
  Sheet,
  Text,
} from '../../design-system/index.ts';

interface ChoiceSettingProps {
  title: string;
  options: UseQueryResult<{ value: string; label: string; description?: string }[]>;
  value: string | undefined;
  /** Shown instead of the selected option's label while there is none. */
  placeholder: string;
  emptyText: string;
  onChange: (value: string) => void;
}

/** A settings row that opens a sheet with options that the device reports. */
export function ChoiceSetting({
  title,
  options,
  value,
  placeholder,
  emptyText,
  onChange,
}: ChoiceSettingProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.data?.find((option) => option.value === value)?.label ?? placeholder;

  function openSheet(): void {
    setIsOpen(true);
    void options.refetch();
  }

  function renderOptions(): ReactNode {
    if (options.isPending) return <LoadingState label="Checking this device…" />;
    if (options.isError)
      return <ErrorState message="This device didn’t provide its list." onRetry={openSheet} />;
    if (options.data.length === 0) return <Text color="textSecondary">{emptyText}</Text>;
    return <RadioList label={title} options={options.data} value={value} onChange={onChange} />;
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={selectedLabel}
        accessibilityLabel={`${title}, ${selectedLabel}`}
        accessory={<Icon icon={ChevronRight} />}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {renderOptions()}
        </Sheet>
      )}
    </>
  );
}
