import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Row } from '../components/Layout';
import { Sheet } from '../components/Sheet';
import { colors } from '../config/theme';
import type { DatePickerProps } from '../types/device';
import { toPickerDate, toPlainDate } from './pickerDates';

/** On iOS the calendar is a bare view, so the sheet and its buttons are ours. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const [chosen, setChosen] = useState(() => toPickerDate(props.value));

  return (
    <Sheet title={props.label} onClose={props.onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={props.language}
        accentColor={colors.primary}
        value={chosen}
        onValueChange={(_event, date) => setChosen(date)}
        style={styles.calendar}
      />
      <Row>
        <Button
          fill
          variant="outline"
          label={props.cancelLabel}
          onPress={props.onCancel}
        />
        <Button
          fill
          label={props.confirmLabel}
          onPress={() => props.onPick(toPlainDate(chosen))}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
