import type { QuestionField } from '@voice-coding/protocol';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, ListRow, spacing, Text, TextField } from '../../design-system/index.ts';

export interface FieldAnswer {
  selectedValues: string[];
  freeText: string;
}

interface QuestionFieldInputProps {
  field: QuestionField;
  answer: FieldAnswer;
  onChange: (answer: FieldAnswer) => void;
}

export function QuestionFieldInput({
  field,
  answer,
  onChange,
}: QuestionFieldInputProps): ReactNode {
  const { text, options, allowsMultiple, allowsFreeText } = field;
  const { selectedValues, freeText } = answer;
  const [uncheckedIcon, checkedIcon] = allowsMultiple
    ? [Square, SquareCheck]
    : [Circle, CircleCheck];

  function toggleOption(value: string): void {
    if (!allowsMultiple) onChange({ selectedValues: [value], freeText: '' });
    else if (!selectedValues.includes(value))
      onChange({ selectedValues: [...selectedValues, value], freeText });
    else onChange({ selectedValues: selectedValues.filter((item) => item !== value), freeText });
  }

  function setFreeText(value: string): void {
    onChange({ selectedValues: allowsMultiple ? selectedValues : [], freeText: value });
  }

  return (
    <View style={styles.field}>
      <Text selectable>{text}</Text>
      {options.length > 0 && (
        <Card role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={text}>
          {options.map(({ value, label, description }, index) => (
            <Fragment key={value}>
              {index > 0 && <Divider />}
              <ListRow
                role={allowsMultiple ? 'checkbox' : 'radio'}
                title={label}
                subtitle={description}
                icon={selectedValues.includes(value) ? checkedIcon : uncheckedIcon}
                isSelected={selectedValues.includes(value)}
                // The number is what the user says in "option two".
                accessory={
                  <Text variant="code" color="textMuted">
                    {index + 1}
                  </Text>
                }
                onPress={() => toggleOption(value)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {allowsFreeText && (
        <TextField
          label={options.length > 0 ? 'Something else' : 'Your answer'}
          value={freeText}
          onChangeText={setFreeText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.md } });
